import csv

import pytest

from portside.catalog.models import Artist
from portside.common.errors import ServiceError
from portside.payouts.artist_selectors import get_balance_cents
from portside.payouts.models import Transfer
from portside.payouts.services import close_ledgers, save_payout_details
from portside.payouts.transfers import export_transfers, mark_transfer_failed, mark_transfer_paid
from tests.payouts.helpers import create_paying_listener, create_payout_details


@pytest.fixture
def transfer(track_a, set_time):
    create_paying_listener(track_a)
    set_time("2027-02-04")
    close_ledgers()
    return Transfer.objects.get()


def list_transfer_cents():
    return list(Transfer.objects.filter(status="pending").values_list("amount_cents", flat=True))


def export_rows():
    return list(csv.DictReader(export_transfers(transfers=Transfer.objects.all()).splitlines()))


@pytest.mark.parametrize(("payment_cents", "expected"), [(1427, []), (1428, [1000])])
def test_transfer_is_created_at_1000_cents(track_a, set_time, payment_cents, expected):
    create_paying_listener(track_a, payment_cents)
    set_time("2027-02-04")

    close_ledgers()

    assert list_transfer_cents() == expected


def test_small_balances_add_up_across_months(track_a, set_time):
    create_paying_listener(track_a, 1000)
    set_time("2027-02-04")
    close_ledgers()
    create_paying_listener(track_a, 1000)
    set_time("2027-03-04")

    close_ledgers()

    assert list_transfer_cents() == [1400]
    assert get_balance_cents(artist=track_a.artist) == 0


def test_suspended_artist_is_paid_after_reinstatement(track_a, set_time):
    create_paying_listener(track_a)
    Artist.objects.update(status="suspended")
    set_time("2027-02-04")
    close_ledgers()
    assert list_transfer_cents() == []

    Artist.objects.update(status="active")
    close_ledgers()

    assert list_transfer_cents() == [1119]


def test_failed_transfer_returns_to_the_balance(transfer):
    mark_transfer_failed(transfer=transfer)

    assert get_balance_cents(artist=transfer.artist) == 1119


def test_failed_transfer_is_repeated_once_the_details_are_saved_again(transfer):
    create_payout_details(transfer.artist)
    mark_transfer_failed(transfer=transfer)
    close_ledgers()
    assert list_transfer_cents() == []

    create_payout_details(transfer.artist)
    close_ledgers()

    assert list_transfer_cents() == [1119]


def test_failed_transfer_cannot_be_marked_paid(transfer):
    mark_transfer_failed(transfer=transfer)

    assert not mark_transfer_paid(transfer=transfer)


def test_bank_csv_lists_the_account_and_amount(transfer):
    create_payout_details(transfer.artist, account_holder='Reyes, Ana "Søvn"')

    assert export_rows() == [
        {
            "Reference": f"PORTSIDE-{transfer.id}",
            "Artist": "Artist A",
            "Account holder": 'Reyes, Ana "Søvn"',
            "Account number": "12345678",
            "Bank code": "110000000",
            "Amount": "11.19",
            "Currency": "USD",
        }
    ]


def test_bank_csv_keeps_a_formula_as_text(transfer):
    create_payout_details(transfer.artist, account_holder="=1+1")

    assert export_rows()[0]["Account holder"] == "'=1+1"


def test_bank_csv_omits_an_artist_without_details(transfer):
    assert export_rows() == []


def test_bank_csv_omits_a_suspended_artist(transfer):
    create_payout_details(transfer.artist)
    Artist.objects.update(status="suspended")

    assert export_rows() == []


def test_payout_details_ignore_spacing_and_case(track_a):
    details = save_payout_details(
        artist=track_a.artist,
        account_holder=" Ana  Reyes ",
        account_number="de89 3704 0044 0532 0130 00",
        bank_code="coba-deff",
    )

    assert (details.account_holder, details.account_number, details.bank_code) == (
        "Ana Reyes",
        "DE89370400440532013000",
        "COBADEFF",
    )


def test_malformed_account_number_is_refused(track_a):
    with pytest.raises(ServiceError, match="account number or IBAN"):
        save_payout_details(
            artist=track_a.artist, account_holder="Ana", account_number="n/a", bank_code="110000000"
        )
