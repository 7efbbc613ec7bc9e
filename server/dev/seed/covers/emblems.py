"""Styles with one central figure. variant selects one of three compositions."""

import math

from dev.seed.covers.canvas import Canvas, get_polar_point
from dev.seed.covers.palettes import Palette, mix_colors

CENTER = (50, 50)


def draw_arches(canvas: Canvas, palette: Palette, variant: int) -> None:
    arches = [[(50, 52, 40)], [(30, 44, 30), (70, 70, 30)], [(100, 88, 78)]][variant]
    for x, y, outer_radius in arches:
        for index, color in enumerate(reversed(palette.foreground_colors)):
            radius = outer_radius * (1 - index * 0.24)
            canvas.fill_circle((x, y), radius, color)
            canvas.fill_rectangle((x - radius, y), (2 * radius, 100), color)


def draw_flower(canvas: Canvas, palette: Palette, variant: int) -> None:
    center, radius, petal_count = [(CENTER, 40, 8), ((68, 68), 62, 14), (CENTER, 42, 16)][variant]
    layers = [(1, palette.secondary), (0.8, palette.primary), (0.52, palette.light)]
    for layer_index, (scale, color) in enumerate(layers):
        for index in range(petal_count):
            degrees = (index + layer_index / 2) * 360 / petal_count
            tip = get_polar_point(center, radius * scale, degrees)
            canvas.fill_lens(center, tip, radius * scale * 3 / petal_count, color)
    canvas.fill_circle(center, radius * 0.16, palette.dark)


def draw_record(canvas: Canvas, palette: Palette, variant: int) -> None:
    center, radius = [(CENTER, 38), ((72, 72), 60), ((50, 42), 32)][variant]
    canvas.fill_circle(center, radius, palette.dark)
    for heading in (-60, 120):
        highlight = mix_colors(palette.dark, palette.light, 0.16)
        canvas.fill_sector(center, radius, (heading, heading + 28), highlight)
    groove_color = mix_colors(palette.dark, palette.light, 0.3)
    for index in range(6):
        canvas.stroke_arc(center, radius * (0.47 + index * 0.09), (0, 360), 0.3, groove_color)
    canvas.fill_circle(center, radius * 0.35, palette.light)
    canvas.fill_sector(center, radius * 0.35, (-20, 160), palette.primary)
    canvas.fill_circle(center, radius * 0.04, palette.dark)
    if variant == 2:
        for index, color in enumerate(palette.foreground_colors[:3]):
            canvas.fill_rectangle((0, 58 + index * 14), (100, 15), color)


def draw_eye(canvas: Canvas, palette: Palette, variant: int) -> None:
    eyes = [
        [(50, 50, 38)],
        [(x, y, 20) for x in (27, 73) for y in (22, 50, 78)],
        [(50, 30, 30), (50, 70, 30)],
    ][variant]
    if variant == 0:
        for degrees in range(0, 360, 15):
            ray = get_polar_point(CENTER, 27, degrees), get_polar_point(CENTER, 42, degrees)
            if abs(math.sin(math.radians(degrees))) > 0.45:
                canvas.stroke_line(*ray, 1.8, palette.primary)
    for index, (x, y, radius) in enumerate(eyes):
        canvas.fill_lens((x - radius, y), (x + radius, y), radius * 1.05, palette.light)
        iris = (x + radius * 0.2 * math.sin(index * 2), y)
        canvas.fill_circle(iris, radius * 0.43, palette.secondary)
        canvas.fill_circle(iris, radius * 0.22, palette.dark)
        canvas.fill_circle(
            (iris[0] + radius * 0.15, y - radius * 0.15), radius * 0.07, palette.light
        )


def draw_vortex(canvas: Canvas, palette: Palette, variant: int) -> None:
    side_count, radius, twist, shrink = [(4, 72, 9, 0.87), (3, 120, 8, 0.8), (6, 46, 0, 0.8)][
        variant
    ]
    for index in range(18):
        degrees = [45 + index * twist + corner * 360 / side_count for corner in range(side_count)]
        corners = [get_polar_point(CENTER, radius * shrink**index, angle) for angle in degrees]
        color = palette.sample_gradient(0.75 - index / 16) if index % 2 == 0 else palette.background
        canvas.fill_polygon(corners, color)


def draw_branch(canvas: Canvas, palette: Palette, variant: int) -> None:
    branches = [
        [(50, 16, 27)],
        [(26, 34, 18), (70, 14, 22)],
        [(18, 44, 14), (50, 18, 16), (82, 44, 14)],
    ]
    canvas.fill_circle(
        (50, 48), [37, 24, 30][variant], mix_colors(palette.background, palette.primary, 0.4)
    )
    for x, top, leaf_length in branches[variant]:
        canvas.fill_lens(
            (x, top + leaf_length * 0.7), (x, top - 5), leaf_length * 0.36, palette.light
        )
        for index, y in enumerate(range(top + leaf_length, 100, round(leaf_length * 0.55))):
            for side, degrees in enumerate((-38, -142)):
                tip = get_polar_point((x, y), leaf_length * (0.9 + index * 0.06), degrees)
                color = palette.light if (index + side) % 2 else palette.primary
                canvas.fill_lens((x, y), tip, leaf_length * 0.38, color)
        canvas.stroke_line((x, top + 8), (x, 101), 1.1, palette.light)


def draw_semicircles(canvas: Canvas, palette: Palette, variant: int) -> None:
    stacks = [
        [(50, 28, 20, 0), (50, 48, 30, 0), (50, 100, 22, 180)],
        [(34, 50, 26, 90), (60, 50, 26, 90), (86, 50, 26, 90)],
        [(38, 50, 32, 180), (62, 50, 32, 0), (62, 50, 15, 0)],
    ]
    colors = [palette.primary, palette.secondary, palette.dark]
    for (x, y, radius, heading), color in zip(stacks[variant], colors, strict=True):
        canvas.fill_sector((x, y), radius, (heading, heading + 180), color)
    canvas.fill_circle([(50, 18), (86, 50), (80, 28)][variant], 10 - variant, palette.light)


def draw_ribbon(canvas: Canvas, palette: Palette, variant: int) -> None:
    bend, width = [((68, 32), 11), ((52, 48), 8), ((88, 12), 16)][variant]
    x, y = bend
    for index, color in enumerate(palette.foreground_colors):
        radius = 16 + (index + 0.5) * width
        # The 0.2 overlap prevents an antialiased seam between adjacent stripes.
        canvas.stroke_arc(bend, radius, (89, 181), width + 0.2, color)
        canvas.fill_rectangle((x - radius - width / 2, 0), (width + 0.2, y), color)
        canvas.fill_rectangle((x, y + radius - width / 2), (100, width + 0.2), color)
    canvas.fill_circle(bend, 10, palette.primary)


def draw_planet(canvas: Canvas, palette: Palette, variant: int) -> None:
    center = [CENTER, (30, 70), (50, 8)][variant]
    orbit_color = mix_colors(palette.background, palette.light, 0.5)
    for index, radius in enumerate(range(22, 100, 11 + variant * 2)):
        canvas.stroke_arc(center, radius, (0, 360), 0.5, orbit_color)
        degrees = [index * 137 - 50, index % 2 * 52 - 74, 62 + index % 3 * 26][variant]
        color = palette.foreground_colors[index % 3]
        canvas.fill_circle(get_polar_point(center, radius, degrees), 3 + index % 3 * 1.8, color)
    canvas.fill_circle(center, 14, palette.primary)
    canvas.fill_sector(center, 14, (135, 315), palette.light)


def draw_stairs(canvas: Canvas, palette: Palette, variant: int) -> None:
    step_size = [12.5, 20, 10][variant]
    canvas.fill_circle([(31, 31), (70, 30), (24, 24)][variant], 14, palette.light)
    for layer, color in enumerate(palette.foreground_colors[1:]):
        for column in range(round(100 / step_size)):
            left = 100 - (column + 1) * step_size if variant == 1 else column * step_size
            top = 100 - (column - layer * (2 - variant % 2)) * step_size
            canvas.fill_rectangle((left, top), (step_size, 100), color)
