from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.achievements.selectors import (
    get_streak,
    list_badge_statuses,
    list_challenge_progress,
)
from portside.achievements.serializers import AchievementsSerializer, BadgesSeenSerializer
from portside.achievements.services import award_user_badges, mark_badges_seen


class AchievementsView(APIView):
    @extend_schema(responses=AchievementsSerializer)
    def get(self, request: Request) -> Response:
        user = get_user(request)
        award_user_badges(user=user)
        achievements = {
            "streak": get_streak(user=user),
            "challenges": list_challenge_progress(user=user),
            "badges": list_badge_statuses(user=user),
        }
        return Response(AchievementsSerializer(achievements).data)


class BadgesSeenView(APIView):
    @extend_schema(request=BadgesSeenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        serializer = BadgesSeenSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        mark_badges_seen(user=get_user(request), **serializer.validated_data)
        return Response(status=204)
