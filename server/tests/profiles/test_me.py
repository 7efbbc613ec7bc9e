from datetime import timedelta

import pytest
from django.utils import timezone

from portside.accounts.models import User
from portside.plays.models import DailyTotal
from portside.profiles.services import update_profile
from tests.billing.helpers import create_payment
from tests.factories import ArtistFactory, CrewMemberFactory, PortFactory, UserFactory
from tests.helpers import create_api_client, get_error_code


def get_me(user):
    return create_api_client(user).get("/api/v1/me").json()


def test_lapsed_user_is_free_and_keeps_the_expiry():
    me = get_me(UserFactory(paid_tier_expires_at="2020-01-01T00:00:00Z"))

    assert (me["tier"], me["tierExpiresAt"]) == ("free", "2020-01-01T00:00:00Z")


def test_subscription_has_the_renewal_date_without_the_grace(set_time):
    set_time("2027-01-01")
    user = UserFactory()
    create_payment(user, will_renew=True)

    me = get_me(user)

    assert me["subscription"] == {"paidThrough": "2027-02-01T00:00:00Z", "willRenew": True}
    assert me["tierExpiresAt"] == "2027-02-04T00:00:00Z"


def test_free_user_has_no_subscription():
    assert get_me(UserFactory())["subscription"] is None


def test_free_time_is_rounded_up_to_minutes():
    me = get_me(UserFactory(free_seconds_left=61))

    assert (me["adMinutesLeft"], me["freeSecondsLeft"]) == (2, 61)


def test_crews_are_the_own_crew_and_the_current_memberships():
    artist = ArtistFactory()
    membership = CrewMemberFactory(user=artist.user)
    CrewMemberFactory(user=artist.user, valid_until=timezone.now() - timedelta(days=1))

    me = get_me(artist.user)

    assert me["artistId"] == str(artist.id)
    assert me["crewArtistIds"] == [str(artist.id), str(membership.artist_id)]


def test_streak_comes_from_daily_totals(user, time_machine):
    time_machine.move_to("2026-05-02T19:00:00Z")
    for date in ["2026-05-01", "2026-05-02"]:
        DailyTotal.objects.create(user=user, date=date, seconds=600, updated_at=timezone.now())

    me = get_me(user)

    assert (me["streakDays"], me["lastListenDate"]) == (2, "2026-05-02")


def test_setting_hides_purchase_links(user, settings):
    settings.SHOW_PURCHASE_LINKS = False

    assert get_me(user)["showPurchaseLinks"] is False


def test_port_change_returns_the_new_port(api_client):
    port = PortFactory(city="Bergen")

    me = api_client.patch("/api/v1/me", {"portId": str(port.id)}).json()

    assert (me["portId"], me["port"]["city"]) == (str(port.id), "Bergen")


def test_unknown_port_is_refused(api_client):
    assert get_error_code(api_client.patch("/api/v1/me", {"portId": "0"})) == "unknown_port"


def test_display_name_is_stored_on_one_line(api_client):
    me = api_client.patch("/api/v1/me", {"displayName": "  Søvn \n  Berg "}).json()

    assert me["displayName"] == "Søvn Berg"


@pytest.mark.parametrize("display_name", ["", "   ", "\u200b", "x" * 41])
def test_blank_or_long_display_name_is_refused(api_client, display_name):
    assert api_client.patch("/api/v1/me", {"displayName": display_name}).status_code == 400


def test_preferences_are_stored(api_client):
    preferences = {"isOnLeaderboards": False, "mutedNotificationKinds": ["reply", "badge"]}

    api_client.patch("/api/v1/me", preferences)

    assert preferences.items() <= api_client.get("/api/v1/me").json().items()


def test_moderation_notifications_cannot_be_muted(api_client):
    response = api_client.patch("/api/v1/me", {"mutedNotificationKinds": ["moderation"]})

    assert response.status_code == 400


def test_role_and_tier_cannot_be_changed(api_client):
    me = api_client.patch("/api/v1/me", {"role": "moderator", "tier": "paid"}).json()

    assert (me["role"], me["tier"]) == ("listener", "free")


def test_update_keeps_a_concurrent_change_of_free_time(user):
    User.objects.filter(id=user.id).update(free_seconds_left=1800)

    update_profile(user=user, display_name="Mara")

    assert User.objects.get(id=user.id).free_seconds_left == 1800
