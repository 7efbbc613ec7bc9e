"""Parsing of the coordinates and map links that people paste."""

import re
import unicodedata
from urllib.parse import unquote_plus

from portside.common.errors import ServiceError
from portside.ports.geography import Coordinate, get_distance_km
from portside.ports.models import Port

TEXT_MAX_LENGTH = 2000
MAX_VENUE_DISTANCE_KM = 150

DECIMAL = r"(-?\d{1,3}(?:\.\d+)?)"
# In order of precedence: a link's pin is more exact than the centre of its viewport.
LINK_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"!3d{DECIMAL}!4d{DECIMAL}",
        rf"mlat={DECIMAL}&mlon={DECIMAL}",
        rf"[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?{DECIMAL},\s*{DECIMAL}",
        rf"/(?:place|search)/{DECIMAL},\s*{DECIMAL}",
        rf"(?:[?&](?:ll|center|cp)=|@|^geo:){DECIMAL}[,~]\s*{DECIMAL}",
        rf"#map=[\d.]+/{DECIMAL}/{DECIMAL}",
    )
]

# Applied before NFKC, which would turn the ordinal indicator into "o".
SYMBOLS = str.maketrans("−–º˚′’´″”", "--°°'''\"\"")
LABEL_PATTERN = re.compile(r"\b(?:LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\b\s*[:=]?|[()\[\]]")
NUMBER = r"\d{1,3}(?:[.,]\d+)?"
ANGLE = rf"""([-+]?{NUMBER})(?: ?°(?: ?({NUMBER}) ?(?:'(?: ?({NUMBER}) ?(?:"|'')?)?)?)?)?"""
SEPARATOR = r"(?: ?[,;/] ?| )"
PAIR_PATTERNS = [
    re.compile(rf"{ANGLE} ?([NSEW]?){SEPARATOR}{ANGLE} ?([NSEW]?)"),
    re.compile(rf"{ANGLE} ?([NSEW]){ANGLE} ?([NSEW])"),
]
LEADING_HEMISPHERES_PATTERN = re.compile(r"([NSEW]) ?([^NSEW]+?)[ ,;]*([NSEW]) ?([^NSEW]+)")


def resolve_venue_coordinates(*, text: str, port: Port) -> tuple[float, float]:
    """Return the (lat, lng) in text, or the centre of port when text is blank."""
    if not text.strip():
        return port.lat, port.lng
    lat, lng = parse_coordinates(text)
    distance_km = get_distance_km(Coordinate(lat, lng), Coordinate(port.lat, port.lng))
    if distance_km > MAX_VENUE_DISTANCE_KM:
        raise ServiceError(
            code="coordinates_too_far",
            message=f"That pin is {distance_km:,.0f} km from {port.city}. "
            "Check the city, the minus signs, and that latitude comes first.",
        )
    return lat, lng


def parse_coordinates(text: str) -> tuple[float, float]:
    text = text.strip()
    pair = (read_link(text) or read_angles(text)) if len(text) <= TEXT_MAX_LENGTH else None
    if pair is None:
        raise ServiceError(
            code="coordinates_invalid",
            message="Paste coordinates such as 45.5231, -122.6765, or a full map link. "
            "Short links and street addresses don't include them.",
        )
    if abs(pair[0]) > 90 or abs(pair[1]) > 180:
        raise ServiceError(
            code="coordinates_out_of_range",
            message="Latitude comes first, from -90 to 90, then longitude, from -180 to 180.",
        )
    return pair


def read_link(text: str) -> tuple[float, float] | None:
    link = unquote_plus(text)
    for pattern in LINK_PATTERNS:
        if match := pattern.search(link):
            return float(match[1]), float(match[2])
    return None


def read_angles(text: str) -> tuple[float, float] | None:
    """Read two angles in decimal degrees, or in degrees, minutes and seconds."""
    text = unicodedata.normalize("NFKC", text.translate(SYMBOLS)).upper()
    text = " ".join(LABEL_PATTERN.sub(" ", text).split())
    if leading := LEADING_HEMISPHERES_PATTERN.fullmatch(text):
        text = leading.expand(r"\2\1 \4\3")
    for pattern in PAIR_PATTERNS:
        if match := pattern.fullmatch(text):
            parts = match.groups(default="0")
            first, second = convert_angle(*parts[:4]), convert_angle(*parts[4:])
            is_longitude_first = parts[3] in ("E", "W")
            return (second, first) if is_longitude_first else (first, second)
    return None


def convert_angle(degrees: str, minutes: str, seconds: str, hemisphere: str) -> float:
    magnitude = sum(
        abs(float(part.replace(",", "."))) / divisor
        for part, divisor in ((degrees, 1), (minutes, 60), (seconds, 3600))
    )
    return -magnitude if degrees.startswith("-") or hemisphere in ("S", "W") else magnitude
