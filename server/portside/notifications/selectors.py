from portside.accounts.models import User


def count_unread_notifications(*, user: User) -> int:
    return user.notifications.filter(read_at=None).count()
