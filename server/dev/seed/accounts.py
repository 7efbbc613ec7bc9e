from anyascii import anyascii
from django.utils.text import Truncator, slugify

from dev.seed.context import PORT_IDS, SeedContext, load_definitions
from portside.accounts.models import DISPLAY_NAME_MAX_LENGTH, Role, User
from portside.accounts.services import block_user, get_or_create_user
from portside.profiles.services import update_profile

PAID_LISTENER = "Mara"
FREE_LISTENER = "Sam"
MODERATOR = "Noor"
BLOCKED_LISTENER = "TicketKing"
ARTIST_EMAIL = "artist@example.com"
# Only the Django admin asks for a password.
MODERATOR_PASSWORD = "portside-demo"


def get_or_create_account(
    context: SeedContext, *, name: str, port_key: str, email: str | None
) -> User:
    if name not in context.users:
        user = get_or_create_user(email=email or f"{slugify(anyascii(name))}@example.com")
        display_name = Truncator(name).chars(DISPLAY_NAME_MAX_LENGTH)
        update_profile(user=user, display_name=display_name, port_id=PORT_IDS[port_key])
        context.users[name] = user
    return context.users[name]


def create_listeners(context: SeedContext) -> None:
    for listener in load_definitions("listeners")["listeners"]:
        get_or_create_account(
            context, name=listener["name"], port_key=listener["port"], email=listener.get("email")
        )
    promote_to_moderator(user=context.users[MODERATOR])
    blocked_user = context.users[BLOCKED_LISTENER]
    block_user(user=context.users[PAID_LISTENER], blocked_user_id=blocked_user.id)


def promote_to_moderator(*, user: User) -> None:
    user.role = Role.MODERATOR
    user.is_staff = True
    user.is_superuser = True
    user.set_password(MODERATOR_PASSWORD)
    user.save(update_fields=["role", "is_staff", "is_superuser", "password"])
