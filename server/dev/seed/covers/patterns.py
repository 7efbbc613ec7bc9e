"""Styles that repeat a shape across the square. variant selects one of three compositions."""

import math
from itertools import product
from random import Random

from dev.seed.covers.canvas import Canvas, Point, get_polar_point
from dev.seed.covers.landscapes import X_SAMPLES
from dev.seed.covers.palettes import Palette, mix_colors


def list_cell_corners(column: int, row: int, size: float) -> list[Point]:
    """Return the corners of a grid cell, clockwise from the top left."""
    return [
        ((column + dx) * size, (row + dy) * size) for dx, dy in ((0, 0), (1, 0), (1, 1), (0, 1))
    ]


def draw_tiles(canvas: Canvas, palette: Palette, variant: int) -> None:
    random = Random(variant)
    cell_count = 2 + variant
    size = 100 / cell_count
    colors = [palette.secondary, palette.primary, palette.dark, palette.light]
    for row, column in product(range(cell_count), repeat=2):
        corners = list_cell_corners(column, row, size)
        color = colors[(column + 2 * row) % 4]
        shape_index = (
            (column + row * cell_count) % 3 if variant == 0 else random.choice([0, 0, 1, 2])
        )
        corner_index = random.randrange(4)
        if shape_index == 0:
            degrees = (corner_index * 90, corner_index * 90 + 90)
            canvas.fill_sector(corners[corner_index], size, degrees, color)
        elif shape_index == 1:
            canvas.fill_circle(((column + 0.5) * size, (row + 0.5) * size), size / 2, color)
        else:
            canvas.fill_polygon(corners[:corner_index] + corners[corner_index + 1 :], color)


def draw_halftone(canvas: Canvas, palette: Palette, variant: int) -> None:
    focus, ring_radius, falloff = [((42, 58), 0, 58), ((50, 50), 30, 24), ((100, 0), 0, 130)][
        variant
    ]
    spacing = 100 / (13 + 4 * (variant % 2))
    for row, column in product(range(round(100 / spacing)), repeat=2):
        center = ((column + 0.5) * spacing, (row + 0.5) * spacing)
        distance = min(abs(math.dist(center, focus) - ring_radius) / falloff, 1)
        radius = spacing * (0.5 - 0.43 * distance)
        canvas.fill_circle(center, radius, palette.sample_gradient(distance * 0.55))


def draw_waves(canvas: Canvas, palette: Palette, variant: int) -> None:
    line_count, amplitude, wavelength = [(17, 6, 15), (9, 7, 9), (26, 12, 22)][variant]
    spacing = 100 / line_count
    for index in range(-4, line_count + 4):
        phase = index * spacing / 24
        points = [
            (x, index * spacing + amplitude * math.sin(x / wavelength + phase)) for x in X_SAMPLES
        ]
        color = palette.sample_gradient(0.66 * (1 - index / line_count))
        canvas.stroke_graph(points, spacing * (0.55 if variant == 1 else 0.3), color)


def draw_ripples(canvas: Canvas, palette: Palette, variant: int) -> None:
    centers = [[(64, 36)], [(28, 68), (74, 30)], [(50, 100)]][variant]
    for center_index, center in enumerate(centers):
        color = palette.foreground_colors[1 + center_index]
        for ring in range(1, 17):
            faded_color = mix_colors(color, palette.background, min(ring / 17, 0.85))
            if variant != 1 or ring < 8:
                canvas.stroke_arc(center, ring * 7, (0, 360), 1.5 + variant, faded_color)
    for center in centers:
        canvas.fill_circle(center, 3.4, palette.light)


def draw_truchet_curves(canvas: Canvas, palette: Palette, variant: int) -> None:
    random = Random(variant + 3)
    cell_count = 3 + variant
    size = 100 / cell_count
    for row, column in product(range(cell_count), repeat=2):
        corners = list_cell_corners(column, row, size)
        for corner_index in random.choice([(0, 2), (1, 3)]):
            degrees = (corner_index * 90, corner_index * 90 + 90)
            for width, color in (
                (0.38, palette.secondary),
                (0.24, palette.primary),
                (0.08, palette.light),
            ):
                canvas.stroke_arc(corners[corner_index], size / 2, degrees, size * width, color)


def draw_scallops(canvas: Canvas, palette: Palette, variant: int) -> None:
    radius, top = [(16.7, 58), (25, 0), (12.5, 72)][variant]
    if top:
        canvas.fill_circle((50, top - 20), 22, palette.primary)
    for row in range(round((100 - top) / radius * 2) + 3):
        for column in range(round(50 / radius) + 1):
            center = ((2 * column + row % 2) * radius, top + row * radius / 2)
            for ring in range(6):
                color = palette.light if ring % 2 else palette.foreground_colors[2 + row % 2]
                canvas.fill_circle(center, radius * (1 - ring // 2 * 0.3 - ring % 2 * 0.22), color)


def draw_sunburst(canvas: Canvas, palette: Palette, variant: int) -> None:
    center, ray_count = [((50, 50), 18), ((50, 86), 22), ((22, 26), 12)][variant]
    ray_angle = 360 / ray_count
    for index in range(ray_count):
        degrees = (index * ray_angle, (index + 0.5) * ray_angle)
        canvas.fill_sector(center, 150, degrees, palette.foreground_colors[1 + index % 2])
    for radius, color in ((21, palette.background), (17, palette.light)):
        canvas.fill_circle(center, radius, color)


def draw_cubes(canvas: Canvas, palette: Palette, variant: int) -> None:
    radius, max_distance = [(14, 30), (19, 200), (31, 1)][variant]
    for row, column in product(range(-4, 5), repeat=2):
        center = (50 + (column + row % 2 / 2) * radius * math.sqrt(3), 50 + row * radius * 1.5)
        if math.dist(center, (50, 50)) > max_distance:
            continue
        for face_index, color in enumerate(palette.foreground_colors[:3]):
            corners = [
                get_polar_point(center, radius, 210 + 120 * face_index + 60 * step)
                for step in range(3)
            ]
            canvas.fill_polygon([center, *corners], color)


def draw_equalizer(canvas: Canvas, palette: Palette, variant: int) -> None:
    random = Random(variant + 5)
    bar_count = [9, 7, 15][variant]
    spacing = 76 / bar_count
    for index in range(bar_count):
        x = 12 + (index + 0.5) * spacing
        height = 10 + 54 * math.sin(math.pi * (index + 0.5) / bar_count) * random.uniform(0.45, 1)
        bottom = 80 if variant == 1 else 50 + height / 2
        color = palette.sample_gradient(0.7 * index / (bar_count - 1))
        canvas.stroke_line((x, bottom - height), (x, bottom), spacing * 0.66, color)


def draw_checkerboard(canvas: Canvas, palette: Palette, variant: int) -> None:
    size, amplitude = [(12.5, 4), (20, 6), (10, 2.5)][variant]
    for row, column in product(range(-1, round(100 / size) + 1), repeat=2):
        if (row + column) % 2:
            continue
        corners = list_cell_corners(column, row, size)
        outline = [
            (start[0] + (end[0] - start[0]) * step / 16, start[1] + (end[1] - start[1]) * step / 16)
            for start, end in zip(corners, corners[1:] + corners[:1], strict=True)
            for step in range(16)
        ]
        warped = [
            (x + amplitude * math.sin(y / 13), y + amplitude * math.sin(x / 13)) for x, y in outline
        ]
        canvas.fill_polygon(warped, palette.foreground_colors[(1, 3, 0)[variant]])
