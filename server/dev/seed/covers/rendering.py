from io import BytesIO
from typing import NamedTuple

from dev.seed.covers import emblems, landscapes, patterns
from dev.seed.covers.canvas import Canvas
from dev.seed.covers.palettes import PALETTES

COVER_PIXEL_SIZE = 1200

STYLES = {
    "sunset": landscapes.draw_sunset,
    "hills": landscapes.draw_hills,
    "mountains": landscapes.draw_mountains,
    "lighthouse": landscapes.draw_lighthouse,
    "skyline": landscapes.draw_skyline,
    "sailboats": landscapes.draw_sailboats,
    "crescent": landscapes.draw_crescent,
    "pines": landscapes.draw_pines,
    "tiles": patterns.draw_tiles,
    "halftone": patterns.draw_halftone,
    "waves": patterns.draw_waves,
    "ripples": patterns.draw_ripples,
    "truchet": patterns.draw_truchet_curves,
    "scallops": patterns.draw_scallops,
    "sunburst": patterns.draw_sunburst,
    "cubes": patterns.draw_cubes,
    "equalizer": patterns.draw_equalizer,
    "checkerboard": patterns.draw_checkerboard,
    "arches": emblems.draw_arches,
    "flower": emblems.draw_flower,
    "record": emblems.draw_record,
    "eye": emblems.draw_eye,
    "vortex": emblems.draw_vortex,
    "branch": emblems.draw_branch,
    "semicircles": emblems.draw_semicircles,
    "ribbon": emblems.draw_ribbon,
    "planet": emblems.draw_planet,
    "stairs": emblems.draw_stairs,
}


class Cover(NamedTuple):
    """A key of STYLES, a composition from 0 to 2, and a key of PALETTES."""

    style: str
    variant: int
    palette: str


def render_cover(cover: Cover, pixel_size: int = COVER_PIXEL_SIZE) -> bytes:
    """Return cover as a square JPEG file."""
    palette = PALETTES[cover.palette]
    canvas = Canvas(pixel_size=pixel_size, background=palette.background)
    STYLES[cover.style](canvas, palette, cover.variant)
    output = BytesIO()
    canvas.to_image().save(output, "JPEG", quality=95, subsampling=0)
    return output.getvalue()
