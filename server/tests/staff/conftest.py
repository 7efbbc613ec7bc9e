import pytest
from django.contrib.auth.models import Group
from django.utils import timezone

from portside.achievements.challenges import get_or_create_challenges
from portside.achievements.models import BadgeAward, BadgeId
from portside.billing.models import PendingRefund
from portside.common.weeks import get_monday
from portside.payouts.services import anonymise_listener, close_ledgers
from portside.uploads.models import Upload
from tests.billing.helpers import create_payment, create_refund
from tests.factories import CrewFactory, CrewMemberFactory, TrackFactory, UserFactory
from tests.moderation.helpers import TARGET_FACTORIES, file_reports
from tests.payouts.helpers import create_paying_listener, create_payout_details, create_rewards


@pytest.fixture
def money_rows(set_time):
    track = TrackFactory()
    create_rewards(create_paying_listener(track), reward_count=1, revenue_micros=4000)
    create_payout_details(track.artist)
    silent_listener = UserFactory()
    create_refund(create_payment(silent_listener), 100)
    anonymise_listener(user=silent_listener)
    PendingRefund.objects.create(reference="early", amount_cents=1, refunded_at=timezone.now())
    set_time("2027-02-04")
    close_ledgers()


@pytest.fixture
def admin_rows(money_rows):
    """At least one row of every model that the admin registers."""
    CrewMemberFactory(artist=CrewFactory().artist)
    Upload.objects.create(album=TrackFactory().album, file_name="1.wav")
    BadgeAward.objects.create(user=UserFactory(), badge_id=BadgeId.FIRST_PLAY)
    get_or_create_challenges(week_start=get_monday(timezone.localdate()))
    Group.objects.create(name="Support")
    for target_type, create_target in TARGET_FACTORIES.items():
        file_reports(target_type, create_target(), count=5 if target_type == "track" else 1)
