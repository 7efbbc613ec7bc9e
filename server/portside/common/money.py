MICROS_PER_CENT = 10_000


def format_cents(amount_cents: int) -> str:
    dollars, cents = divmod(abs(amount_cents), 100)
    sign = "-" if amount_cents < 0 else ""
    return f"{sign}${dollars:,}.{cents:02d}"


def format_decimal(amount_cents: int) -> str:
    """Format amount_cents for a CSV file: 123456 gives 1234.56."""
    return format_cents(amount_cents).replace("$", "").replace(",", "")


def format_micros(amount_micros: int) -> str:
    """Format amount_micros rounded down to a cent."""
    return format_cents(amount_micros // MICROS_PER_CENT)
