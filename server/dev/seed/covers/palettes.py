from typing import NamedTuple

from PIL import ImageColor


class Palette(NamedTuple):
    """Five colours. light, primary, secondary and dark form a gradient in that order."""

    background: str
    light: str
    primary: str
    secondary: str
    dark: str

    @property
    def foreground_colors(self) -> tuple[str, ...]:
        return self[1:]

    def sample_gradient(self, position: float) -> str:
        """Return the colour at position, from 0 (light) to 1 (dark)."""
        stops = self.foreground_colors
        offset = min(max(position, 0), 1) * (len(stops) - 1)
        index = min(int(offset), len(stops) - 2)
        return mix_colors(stops[index], stops[index + 1], offset - index)


def mix_colors(start: str, end: str, fraction: float) -> str:
    channels = zip(ImageColor.getrgb(start), ImageColor.getrgb(end), strict=True)
    return "#" + "".join(f"{round(low + (high - low) * fraction):02x}" for low, high in channels)


PALETTES = {
    "apricot": Palette("#F0B07A", "#FBE6C2", "#D9432A", "#E5683F", "#17404A"),
    "sage": Palette("#DDE6D0", "#A9C0A0", "#6A9A85", "#2F665E", "#12332F"),
    "primary": Palette("#FDF9F0", "#F2B51D", "#E2472D", "#2B5DA8", "#1C1B1F"),
    "rose": Palette("#F3C9C5", "#F8DBA5", "#F0866A", "#C73E5B", "#751D3B"),
    "glacier": Palette("#E3EEF2", "#A8D3E0", "#5B9FC4", "#2C5C94", "#14284B"),
    "clay": Palette("#F5D3A8", "#E5A062", "#C9683B", "#8E3B24", "#3B2018"),
    "mustard": Palette("#E9B62F", "#FBF0D5", "#D9552B", "#25645F", "#20201E"),
    "lilac": Palette("#D9CDEE", "#FFF1DC", "#F58F7C", "#7757BD", "#2E2157"),
    "mint": Palette("#BFE5D2", "#FFF8E7", "#FF7F5C", "#1F8A78", "#113F43"),
    "tomato": Palette("#E4502A", "#FCEBD2", "#F7B267", "#8F2417", "#1B1514"),
    "sky": Palette("#8CC4E6", "#FFFBF0", "#FFCE47", "#EC5B3B", "#173A63"),
    "bubblegum": Palette("#F7A8C0", "#FFF3E2", "#E8332E", "#1D6B55", "#15302B"),
    "olive": Palette("#8A9A4B", "#F6EFD0", "#E9C04F", "#46592B", "#1E2814"),
    "paper": Palette("#FAF8F3", "#CFC8BA", "#E5412D", "#55524D", "#171615"),
    "lemon": Palette("#F7E27B", "#FFFDF2", "#4DAA8B", "#23689B", "#1A2440"),
    "cobalt": Palette("#1F3FC4", "#FDF4E3", "#FFB5C2", "#F2543D", "#0E1A5C"),
    "acid": Palette("#101310", "#E4FA72", "#A6DC4B", "#3C8A4A", "#1A3323"),
    "violet": Palette("#3A2778", "#FFC08A", "#F57FB4", "#A265DA", "#1E1345"),
    "navy": Palette("#121F3A", "#FBE3A1", "#F0BC4C", "#4A6794", "#0A1224"),
    "ember": Palette("#231216", "#FFD58C", "#F5813C", "#C22F38", "#551A2E"),
    "lagoon": Palette("#0D3F48", "#E6F5DF", "#62CDB5", "#1E8790", "#07262E"),
    "wine": Palette("#64172F", "#FBDDCB", "#F09591", "#C74760", "#340B1C"),
    "forest": Palette("#173B2C", "#F4E6C1", "#E5A04C", "#4F8A5B", "#0B2118"),
    "graphite": Palette("#1A1B20", "#F4F1EA", "#8FD3F4", "#5A6CF0", "#30334A"),
}
