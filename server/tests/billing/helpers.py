from uuid import uuid4

from portside.billing.services import record_payment, record_refund


def create_payment(user, amount_cents=1599, **options):
    return record_payment(user=user, reference=uuid4().hex, amount_cents=amount_cents, **options)


def create_refund(payment, amount_cents):
    return record_refund(payment=payment, reference=uuid4().hex, amount_cents=amount_cents)
