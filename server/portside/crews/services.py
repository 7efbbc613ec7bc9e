from portside.catalog.models import Artist
from portside.common.errors import ServiceError
from portside.common.money import format_cents
from portside.crews.models import Crew

MIN_PRICE_CENTS = 100
MAX_PRICE_CENTS = 10_000


def enable_crew(*, artist: Artist, price_cents: int) -> Crew:
    """Switch the Crew of artist on, or change its monthly price."""
    if not MIN_PRICE_CENTS <= price_cents <= MAX_PRICE_CENTS:
        raise ServiceError(
            code="price_out_of_range",
            message=f"Choose a price from {format_cents(MIN_PRICE_CENTS)} "
            f"to {format_cents(MAX_PRICE_CENTS)} a month.",
        )
    crew, _ = Crew.objects.update_or_create(
        artist=artist, defaults={"is_enabled": True, "price_cents": price_cents}
    )
    return crew


def disable_crew(*, artist: Artist) -> None:
    """Stop new sales and renewals. Members keep the access that they already have."""
    Crew.objects.filter(artist=artist).update(is_enabled=False)
