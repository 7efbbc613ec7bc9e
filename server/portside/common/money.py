def format_cents(amount_cents: int) -> str:
    dollars, cents = divmod(abs(amount_cents), 100)
    sign = "-" if amount_cents < 0 else ""
    return f"{sign}${dollars:,}.{cents:02d}"
