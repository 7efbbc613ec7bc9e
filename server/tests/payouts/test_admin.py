import pytest

from portside.payouts.models import DueRefund, MonthlyLedger, PayoutDetails, Transfer
from portside.payouts.services import anonymise_listener, close_ledgers
from tests.billing.helpers import create_payment
from tests.factories import UserFactory
from tests.payouts.helpers import create_paying_listener, create_payout_details


@pytest.fixture(autouse=True)
def close_january(user, track_a, set_time):
    create_paying_listener(track_a)
    create_payout_details(track_a.artist)
    create_payment(user)
    anonymise_listener(user=user)
    set_time("2027-02-04")
    close_ledgers()


def run_action(client, model, action):
    form = {"action": action, "_selected_action": [row.pk for row in model.objects.all()]}
    return client.post(f"/admin/payouts/{model._meta.model_name}/", form)


def test_ledger_page_shows_its_lines(staff_client):
    ledger = MonthlyLedger.objects.get(lines__isnull=False)

    assert "Artist A" in staff_client.get(f"/admin/payouts/monthlyledger/{ledger.id}/change/").text


def test_ledger_page_shows_dollars(staff_client):
    ledger = MonthlyLedger.objects.get(lines__isnull=False)

    assert "$11.19" in staff_client.get(f"/admin/payouts/monthlyledger/{ledger.id}/change/").text


@pytest.mark.parametrize("action", ["change", "delete"])
def test_ledger_is_immutable_for_a_superuser(staff_client, action):
    path = f"/admin/payouts/monthlyledger/{MonthlyLedger.objects.first().id}/{action}/"

    assert staff_client.post(path, {"post": "yes"}).status_code == 403


def test_exported_transfer_can_be_marked_paid(staff_client):
    response = run_action(staff_client, Transfer, "export_bank_csv")

    run_action(staff_client, Transfer, "mark_paid")

    assert "Ana Reyes" in response.text
    assert Transfer.objects.get().status == "paid"


def test_a_second_export_omits_an_exported_transfer(staff_client):
    run_action(staff_client, Transfer, "export_bank_csv")

    response = run_action(staff_client, Transfer, "export_bank_csv")

    assert "Ana Reyes" not in response.text


def test_an_export_with_no_rows_shows_a_warning_instead_of_a_file(staff_client):
    PayoutDetails.objects.all().delete()

    response = run_action(staff_client, Transfer, "export_bank_csv")

    assert "Nothing to export" in staff_client.get(response.url).text


def test_a_transfer_without_payout_details_links_to_their_form(staff_client, track_a):
    PayoutDetails.objects.all().delete()

    response = staff_client.get("/admin/payouts/transfer/")

    assert f"/admin/payouts/payoutdetails/add/?artist={track_a.artist_id}" in response.text


@pytest.mark.parametrize(("choice", "expected_count"), [("null", 1), ("set", 0)])
def test_transfers_are_filtered_by_export(staff_client, choice, expected_count):
    response = staff_client.get("/admin/payouts/transfer/", {"exported_at": choice})

    assert response.context["cl"].result_count == expected_count


def test_a_lost_export_can_be_replaced(staff_client):
    lost_file = run_action(staff_client, Transfer, "export_bank_csv").text

    response = run_action(staff_client, Transfer, "export_bank_csv_again")

    assert response.text == lost_file


def test_a_paid_transfer_cannot_be_marked_failed_with_others(staff_client, track_b):
    paid_transfer = Transfer.objects.create(artist=track_b.artist, amount_cents=1, status="paid")

    run_action(staff_client, Transfer, "mark_failed")

    paid_transfer.refresh_from_db()
    assert paid_transfer.status == "paid"


def test_the_history_of_a_transfer_names_the_action(staff_client):
    run_action(staff_client, Transfer, "mark_failed")

    response = staff_client.get(f"/admin/payouts/transfer/{Transfer.objects.get().id}/history/")

    assert "Marked as failed." in response.text


def test_unexported_transfer_cannot_be_marked_paid(staff_client):
    run_action(staff_client, Transfer, "mark_paid")

    assert Transfer.objects.get().status == "pending"


def test_transfer_can_be_marked_failed(staff_client):
    run_action(staff_client, Transfer, "mark_failed")

    assert Transfer.objects.get().status == "failed"


def test_staff_without_the_permission_cannot_process_transfers(client):
    client.force_login(UserFactory(is_staff=True))

    assert run_action(client, Transfer, "mark_failed").status_code == 403


def test_due_refund_can_be_marked_refunded(staff_client):
    run_action(staff_client, DueRefund, "mark_refunded")

    assert DueRefund.objects.get().refunded_at is not None


def test_corrected_payout_details_no_longer_need_review(staff_client, track_a):
    PayoutDetails.objects.update(needs_review=True)
    form = {"account_holder": "Ana", "account_number": "8765 4321", "bank_code": "110-000-000"}

    staff_client.post(f"/admin/payouts/payoutdetails/{track_a.artist_id}/change/", form)

    details = PayoutDetails.objects.get()
    assert (details.account_number, details.needs_review) == ("87654321", False)
