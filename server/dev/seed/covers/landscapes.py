"""Styles that depict a scene. variant selects one of three compositions."""

import math
from random import Random

from dev.seed.covers.canvas import Canvas, get_polar_point
from dev.seed.covers.palettes import Palette, mix_colors

X_SAMPLES = [step / 2 for step in range(-2, 203)]


def draw_sunset(canvas: Canvas, palette: Palette, variant: int) -> None:
    sun_x, sun_y, radius, horizon = [(50, 52, 26, 56), (68, 30, 14, 48), (34, 66, 40, 70)][variant]
    canvas.fill_circle((sun_x, sun_y), radius, palette.primary)
    canvas.fill_rectangle((0, horizon), (100, 100), palette.dark)
    line_count = int((96 - horizon) / 4.5)
    for index in range(line_count):
        half_width = radius * (0.92 - 0.7 * index / line_count)
        y = horizon + 4.5 * (index + 1)
        canvas.stroke_line((sun_x - half_width, y), (sun_x + half_width, y), 1.6, palette.secondary)


def draw_hills(canvas: Canvas, palette: Palette, variant: int) -> None:
    sun_x, sun_radius, top, amplitude = [(30, 9, 40, 5), (70, 17, 46, 8), (50, 24, 54, 3)][variant]
    sun_color = mix_colors(palette.light, "#FFF8EA", 0.85)
    canvas.fill_circle((sun_x, top - 17 + 2 * variant), sun_radius, sun_color)
    for index in range(5):
        baseline = top + index * (92 - top) / 4.4
        phase = index * (0.9 + variant) + 1
        points = [(x, baseline + amplitude * math.sin(x / 15 + phase)) for x in X_SAMPLES]
        canvas.fill_below(points, palette.sample_gradient(index / 4))


def draw_mountains(canvas: Canvas, palette: Palette, variant: int) -> None:
    sun, peaks = [
        ((72, 26), [(38, 26), (78, 50), (12, 62), (56, 72)]),
        ((27, 24), [(66, 20), (22, 54), (90, 66)]),
        ((50, 30), [(16, 40), (84, 40), (50, 58)]),
    ][variant]
    canvas.fill_circle(sun, 11 + 3 * variant, palette.light)
    for index, (x, y) in enumerate(peaks):
        color = palette.sample_gradient(0.3 + 0.6 * index / (len(peaks) - 1))
        half_base = (101 - y) * 0.85
        canvas.fill_polygon([(x, y), (x + half_base, 101), (x - half_base, 101)], color)
        shadow = [(x, y), (x + half_base, 101), (x + half_base / 5, 101)]
        canvas.fill_polygon(shadow, mix_colors(color, palette.dark, 0.45))


def draw_lighthouse(canvas: Canvas, palette: Palette, variant: int) -> None:
    x, lamp_y, headings = [(50, 32, (0, 180)), (28, 36, (-12,)), (72, 28, (165, 200))][variant]
    lamp = (x, lamp_y)
    for heading in headings:
        for spread, opacity in ((13, 0.25), (6, 0.7)):
            beam_color = mix_colors(palette.background, palette.light, opacity)
            canvas.fill_sector(lamp, 120, (heading - spread, heading + spread), beam_color)
    for index in range(5):
        top, half_width = lamp_y + 5 + index * 11, 5 + index * 1.2
        corners = [
            (-half_width, 0),
            (half_width, 0),
            (half_width + 1.2, 11),
            (-half_width - 1.2, 11),
        ]
        color = palette.primary if index % 2 else palette.light
        canvas.fill_polygon([(x + dx, top + dy) for dx, dy in corners], color)
    canvas.fill_rectangle((x - 3.5, lamp_y - 3.5), (7, 8), palette.light)
    canvas.fill_sector((x, lamp_y - 3.5), 5, (180, 360), palette.primary)
    canvas.stroke_line((x - 6.5, lamp_y + 4.5), (x + 6.5, lamp_y + 4.5), 1.8, palette.primary)
    for baseline, color in ((79, palette.secondary), (88, palette.dark)):
        canvas.fill_below(
            [(u, baseline + 2 * math.sin(u / 6 + baseline)) for u in X_SAMPLES], color
        )


def draw_skyline(canvas: Canvas, palette: Palette, variant: int) -> None:
    random = Random(variant)
    canvas.fill_circle([(64, 32), (30, 28), (50, 44)][variant], 18 + 6 * variant, palette.light)
    for top, color in ((44, palette.primary), (56, palette.secondary), (70, palette.dark)):
        left = -random.randint(0, 6)
        while left < 100:
            width, roof = random.choice([10, 14, 18]), top + random.randint(-9, 11)
            canvas.fill_rectangle((left, roof), (width, 100), color)
            if color == palette.dark:
                windows = [(x, y) for x in range(2, width - 2, 4) for y in range(3, 40, 5)]
                for x, y in random.sample(windows, len(windows) // 3):
                    canvas.fill_rectangle((left + x, roof + y), (2, 2.6), palette.light)
            left += width


def draw_sailboats(canvas: Canvas, palette: Palette, variant: int) -> None:
    boats = [[(50, 52)], [(30, 44), (74, 26)], [(20, 22), (50, 34), (82, 18)]][variant]
    canvas.fill_rectangle((0, 74), (100, 26), palette.dark)
    for x, height in boats:
        foot, gap = 72 - height * 0.1, height * 0.025
        mainsail = [(x, foot - height), (x + height * 0.52, foot), (x, foot)]
        jib = [(x - gap, foot - height * 0.78), (x - gap, foot), (x - height * 0.42, foot)]
        hull = [(-0.46, foot + gap), (0.56, foot + gap), (0.42, 74), (-0.34, 74)]
        canvas.fill_polygon(mainsail, palette.light)
        canvas.fill_polygon(jib, palette.primary)
        canvas.fill_polygon([(x + dx * height, y) for dx, y in hull], palette.secondary)
        for index in range(1, 5):
            half_width, y = height * (0.42 - index * 0.08), 74 + index * 4.6
            canvas.stroke_line((x - half_width, y), (x + half_width, y), 1.1, palette.secondary)


def draw_crescent(canvas: Canvas, palette: Palette, variant: int) -> None:
    center, radius, heading = [((50, 48), 29, -35), ((34, 36), 19, -20), ((54, 50), 36, 215)][
        variant
    ]
    canvas.fill_circle(center, radius, palette.light)
    shadow_center = get_polar_point(center, radius * 0.42, heading)
    canvas.fill_circle(shadow_center, radius * 0.86, palette.background)
    random = Random(variant)
    for _ in range(46):
        star = (random.uniform(3, 97), random.uniform(3, 84))
        if math.dist(star, center) > radius + 3:
            canvas.fill_circle(star, random.choice([0.35, 0.5, 0.9]), palette.primary)
    for baseline, color in ((90, palette.secondary), (101, palette.dark)):
        for x in range(0, 111, 18):
            canvas.fill_circle((x - baseline % 9, baseline + random.uniform(0, 7)), 13, color)


def draw_pines(canvas: Canvas, palette: Palette, variant: int) -> None:
    random = Random(variant)
    canvas.fill_circle([(50, 38), (70, 28), (28, 30)][variant], 25 - 5 * variant, palette.light)
    for layer, (top, spacing) in enumerate(((44, 14), (55, 20), (64, 31))):
        color = palette.sample_gradient((layer + 1) / 3)
        for x in range(-random.randint(0, 9), 115, spacing):
            apex = top + random.uniform(-7, 7)
            for tier in range(5):
                y, half_width = apex + tier * spacing * 0.3, spacing * (0.24 + tier * 0.09)
                base = y + spacing * 0.6
                canvas.fill_polygon([(x, y), (x + half_width, base), (x - half_width, base)], color)
        canvas.fill_rectangle((0, top + spacing * 1.3), (100, 100), color)
