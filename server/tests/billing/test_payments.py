import pytest

from portside.billing.models import ClosedMonth, Payment
from portside.billing.periods import add_calendar_months
from portside.billing.selectors import list_paid_tier_periods, list_payments
from portside.billing.services import record_payment
from portside.common.errors import ServiceError
from portside.common.immutable import ImmutableRowError
from portside.crews.models import CrewMember
from portside.crews.selectors import has_crew_access
from tests.billing.helpers import create_payment, create_refund
from tests.factories import CrewFactory, CrewMemberFactory, UserFactory
from tests.helpers import parse_time, run_concurrently


def test_payment_gives_the_paid_tier_for_one_month(user):
    create_payment(user)

    user.refresh_from_db()
    assert (user.tier, user.paid_tier_expires_at) == ("paid", parse_time("2027-02-15"))


def test_month_from_31_january_ends_on_the_last_day_of_february():
    assert add_calendar_months(parse_time("2027-01-31"), 1) == parse_time("2027-02-28")


def test_early_second_payment_extends_the_paid_time(user):
    create_payment(user)

    create_payment(user)

    assert list_paid_tier_periods(user=user) == [
        (parse_time("2027-01-15"), parse_time("2027-03-15"))
    ]


def test_paid_tier_periods_keep_the_gap_of_a_lapse(user, set_time):
    create_payment(user, will_renew=True)
    set_time("2027-04-01")

    create_payment(user)

    assert list_paid_tier_periods(user=user) == [
        (parse_time("2027-01-15"), parse_time("2027-02-18")),
        (parse_time("2027-04-01"), parse_time("2027-05-01")),
    ]


@pytest.mark.django_db(transaction=True)
def test_concurrent_payments_with_one_reference_are_recorded_once(user):
    def record_same_payment():
        return record_payment(user=user, reference="bank-1", amount_cents=1599)

    run_concurrently([record_same_payment] * 5)

    assert Payment.objects.count() == 1


def test_reference_of_another_user_is_refused(user):
    record_payment(user=UserFactory(), reference="bank-1", amount_cents=1599)

    with pytest.raises(ServiceError, match="already recorded"):
        record_payment(user=user, reference="bank-1", amount_cents=1599)


def test_payment_for_a_closed_month_is_booked_in_the_current_month(user):
    ClosedMonth.objects.create(month="2026-12")

    payment = create_payment(user, received_at=parse_time("2026-12-20"))

    assert payment.month == "2027-01"


def test_payment_cannot_be_edited(user):
    payment = create_payment(user)

    with pytest.raises(ImmutableRowError):
        payment.save()


def test_payment_broadcasts_the_account_change(
    user, broadcasts, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        create_payment(user)

    [(group_name, frame)] = broadcasts
    assert (group_name, frame["type"]) == (f"account.user.{user.id}", "account.changed")


def test_crew_payment_gives_crew_access_but_not_the_paid_tier(user):
    artist = CrewFactory().artist

    create_payment(user, 400, crew_artist=artist)

    assert has_crew_access(user=user, artist_id=artist.id)
    assert user.tier == "free"
    assert list_paid_tier_periods(user=user) == []


def test_crew_refund_leaves_badge_access_alone(user):
    badge = CrewMemberFactory(user=user, source="topListener")
    payment = create_payment(user, 400, crew_artist=badge.artist)

    create_refund(payment, 400)

    assert CrewMember.objects.get(id=badge.id).valid_until == badge.valid_until


def test_partial_refund_keeps_the_paid_tier(user):
    payment = create_payment(user)

    create_refund(payment, 800)

    assert user.paid_tier_expires_at == parse_time("2027-02-15")


def test_full_refund_ends_the_paid_tier(user, set_time):
    payment = create_payment(user, will_renew=True)
    set_time("2027-01-20")

    create_refund(payment, 1599)

    assert (user.tier, user.paid_tier_expires_at) == ("free", parse_time("2027-01-20"))


def test_refunds_cannot_exceed_the_payment(user):
    payment = create_payment(user)
    create_refund(payment, 800)

    with pytest.raises(ServiceError, match=r"Only \$7\.99"):
        create_refund(payment, 800)


def test_payment_history_shows_the_refunded_total(user):
    payment = create_payment(user)
    create_refund(payment, 500)
    create_refund(payment, 300)

    assert list_payments(user=user).get().refunded_cents == 800
