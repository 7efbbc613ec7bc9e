from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.crews import selectors
from portside.crews.serializers import CrewBoardSerializer

MAX_EARLY_TRACK_COUNT = 100


class CrewBoardView(APIView):
    @extend_schema(responses=CrewBoardSerializer)
    def get(self, request: Request, artist_id: int) -> Response:
        """Members only. GET /messages lists the board's threads."""
        artist = selectors.get_accessible_crew_artist(user=get_user(request), artist_id=artist_id)
        board = {
            "artist": artist,
            "member_count": selectors.count_crew_members(artist=artist),
            "early_tracks": selectors.list_early_tracks(artist=artist)[:MAX_EARLY_TRACK_COUNT],
        }
        return Response(CrewBoardSerializer(board).data)
