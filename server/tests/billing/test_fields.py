import pytest
from django.core.exceptions import ValidationError

from portside.billing.fields import DollarField


@pytest.mark.parametrize(
    ("text", "expected_cents"), [("4,50", 450), ("1,000", 100_000), ("$1,234.56", 123_456)]
)
def test_a_comma_separates_thousands_only_before_three_digits(text, expected_cents):
    assert DollarField().clean(text) == expected_cents


@pytest.mark.parametrize("text", ["0", "-4", "4.005", "1e99", "Infinity"])
def test_an_amount_outside_the_range_of_cents_is_refused(text):
    with pytest.raises(ValidationError):
        DollarField().clean(text)
