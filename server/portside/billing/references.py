"""Payment and refund references, which are also their idempotency keys."""

from hashlib import sha256

ERASED_PREFIX = "erased:"


def hash_reference(reference: str) -> str:
    """Return the erased form of reference, which still detects a replayed webhook."""
    return ERASED_PREFIX + sha256(reference.encode()).hexdigest()


def list_reference_forms(reference: str) -> list[str]:
    return [reference, hash_reference(reference)]
