from django.db.models import QuerySet

from portside.accounts.models import Block, User


def list_blocked_user_ids(*, user: User) -> list[int]:
    return list(user.blocks.values_list("blocked_id", flat=True))


def list_blocks(*, user: User) -> QuerySet[Block]:
    return user.blocks.filter(blocked__deleted_at=None).select_related("blocked")
