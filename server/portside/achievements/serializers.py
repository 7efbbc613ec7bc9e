from rest_framework import serializers

from portside.achievements.models import BadgeId, GoalType
from portside.catalog.serializers import ArtistSummarySerializer
from portside.common.serializers import IdField, Serializer

MAX_SEEN_AWARD_COUNT = 1000


class ListeningDaySerializer(Serializer):
    date = serializers.DateField()
    seconds = serializers.IntegerField()
    is_goal_met = serializers.BooleanField()


class StreakSerializer(Serializer):
    current_days = serializers.IntegerField()
    best_days = serializers.IntegerField()
    today_seconds = serializers.IntegerField()
    goal_seconds = serializers.IntegerField()
    last_seven_days = ListeningDaySerializer(many=True, help_text="Oldest first, ending today.")


class ChallengeProgressSerializer(Serializer):
    id = IdField(source="challenge.id")
    goal_type = serializers.ChoiceField(GoalType.choices, source="challenge.goal_type")
    title = serializers.CharField(source="challenge.title")
    target = serializers.IntegerField(source="challenge.target")
    progress = serializers.IntegerField(help_text="At most target.")
    is_completed = serializers.BooleanField()
    badge_id = serializers.ChoiceField(BadgeId.choices, source="challenge.badge_id")
    week_start = serializers.DateField(source="challenge.week_start")
    ends_at = serializers.DateTimeField()


class BadgeAwardSerializer(Serializer):
    id = IdField()
    earned_at = serializers.DateTimeField()
    artist = ArtistSummarySerializer(allow_null=True)
    challenge_title = serializers.CharField(source="challenge.title", allow_null=True)
    is_active = serializers.BooleanField(help_text="False once a Top 1% award has lapsed.")
    is_seen = serializers.BooleanField()


class BadgeSerializer(Serializer):
    id = serializers.ChoiceField(BadgeId.choices, source="badge.id")
    name = serializers.CharField(source="badge.name")
    description = serializers.CharField(source="badge.description")
    is_earned = serializers.BooleanField()
    is_unseen = serializers.BooleanField()
    awards = BadgeAwardSerializer(many=True, help_text="Newest first.")


class AchievementsSerializer(Serializer):
    streak = StreakSerializer()
    history = ListeningDaySerializer(
        many=True, source="streak.history", help_text="Every day from a Monday until today."
    )
    challenges = ChallengeProgressSerializer(many=True)
    badges = BadgeSerializer(many=True)


class BadgesSeenSerializer(Serializer):
    award_ids = serializers.ListField(
        child=IdField(),
        required=False,
        max_length=MAX_SEEN_AWARD_COUNT,
        help_text="Omit to mark all awards.",
    )
