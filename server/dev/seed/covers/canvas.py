import math
from collections.abc import Iterable

from PIL import Image, ImageDraw

Point = tuple[float, float]

UNITS_PER_SIDE = 100
SUPERSAMPLING_FACTOR = 2


def get_polar_point(center: Point, radius: float, degrees: float) -> Point:
    """Return a point on a circle. Angles run clockwise from the positive x axis."""
    angle = math.radians(degrees)
    return center[0] + radius * math.cos(angle), center[1] + radius * math.sin(angle)


class Canvas:
    """A square, antialiased drawing surface whose coordinates run from 0 to 100."""

    def __init__(self, *, pixel_size: int, background: str) -> None:
        side = pixel_size * SUPERSAMPLING_FACTOR
        self._scale = side / UNITS_PER_SIDE
        self._image = Image.new("RGB", (side, side), background)
        self._draw = ImageDraw.Draw(self._image)

    def fill_polygon(self, points: Iterable[Point], color: str) -> None:
        self._draw.polygon([(x * self._scale, y * self._scale) for x, y in points], fill=color)

    def fill_rectangle(self, origin: Point, size: Point, color: str) -> None:
        (left, top), (width, height) = origin, size
        right, bottom = left + width, top + height
        self.fill_polygon([(left, top), (right, top), (right, bottom), (left, bottom)], color)

    def fill_circle(self, center: Point, radius: float, color: str) -> None:
        self._draw.ellipse(self._get_bounds(center, radius), fill=color)

    def fill_sector(self, center: Point, radius: float, degrees: Point, color: str) -> None:
        self._draw.pieslice(self._get_bounds(center, radius), *degrees, fill=color)

    def fill_lens(self, start: Point, end: Point, width: float, color: str) -> None:
        """Fill the pointed oval between start and end."""
        delta_x, delta_y = end[0] - start[0], end[1] - start[1]
        aspect = width / math.hypot(delta_x, delta_y)
        fractions = [step / 40 for step in range(41)]
        outline = []
        for side in (1, -1):
            for fraction in fractions[::side]:
                bulge = side * 2 * aspect * fraction * (1 - fraction)
                x = start[0] + delta_x * fraction - delta_y * bulge
                y = start[1] + delta_y * fraction + delta_x * bulge
                outline.append((x, y))
        self.fill_polygon(outline, color)

    def stroke_arc(
        self, center: Point, radius: float, degrees: Point, width: float, color: str
    ) -> None:
        bounds = self._get_bounds(center, radius + width / 2)
        self._draw.arc(bounds, *degrees, fill=color, width=round(width * self._scale))

    def stroke_line(self, start: Point, end: Point, width: float, color: str) -> None:
        """Draw a straight line with round caps."""
        heading = math.degrees(math.atan2(end[1] - start[1], end[0] - start[0]))
        outline = [
            get_polar_point(center, width / 2, heading + first_angle + offset)
            for center, first_angle in ((start, 90), (end, -90))
            for offset in range(0, 181, 6)
        ]
        self.fill_polygon(outline, color)

    def stroke_graph(self, points: list[Point], width: float, color: str) -> None:
        """Draw a left-to-right curve with a constant vertical thickness."""
        self.fill_polygon([*points, *((x, y + width) for x, y in reversed(points))], color)

    def fill_below(self, points: list[Point], color: str) -> None:
        self.fill_polygon([*points, (points[-1][0], 101), (points[0][0], 101)], color)

    def to_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)

    def _get_bounds(self, center: Point, radius: float) -> list[float]:
        x, y = center
        return [value * self._scale for value in (x - radius, y - radius, x + radius, y + radius)]
