from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_device_session, get_user
from portside.catalog.serializers import TrackSerializer
from portside.common.pagination import TrackPagination
from portside.library import selectors, serializers
from portside.library.models import Like, Playlist
from portside.library.services import downloads, likes, playlists

NO_CONTENT = {204: None}


def create_playlist_response(*, playlist: Playlist, status_code: int = 200) -> Response:
    detail = selectors.get_playlist_detail(playlist=playlist)
    return Response(serializers.PlaylistSerializer(detail).data, status=status_code)


def read_playlist_name(request: Request) -> str:
    serializer = serializers.PlaylistNameSerializer(data=request.data)
    serializer.is_valid(raise_exception=True)
    return str(serializer.validated_data["name"])


class LikeListView(GenericAPIView[Like]):
    pagination_class = TrackPagination

    @extend_schema(operation_id="list_likes", responses=TrackSerializer(many=True))
    def get(self, request: Request) -> Response:
        page = self.paginate_queryset(selectors.list_likes(user=get_user(request))) or []
        tracks = [like.track for like in page]
        return self.get_paginated_response(TrackSerializer(tracks, many=True).data)


class LikeIdsView(APIView):
    @extend_schema(operation_id="list_like_ids", responses=serializers.LikeIdsSerializer)
    def get(self, request: Request) -> Response:
        track_ids = selectors.list_liked_track_ids(user=get_user(request))
        return Response(serializers.LikeIdsSerializer({"track_ids": track_ids}).data)


class LikeView(APIView):
    @extend_schema(operation_id="like_track", request=None, responses=NO_CONTENT)
    def put(self, request: Request, track_id: int) -> Response:
        likes.like_track(user=get_user(request), track_id=track_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unlike_track", responses=NO_CONTENT)
    def delete(self, request: Request, track_id: int) -> Response:
        likes.unlike_track(user=get_user(request), track_id=track_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlaylistListView(GenericAPIView[Playlist]):
    @extend_schema(
        operation_id="list_playlists", responses=serializers.PlaylistSummarySerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        page = self.paginate_queryset(selectors.list_playlists(user=get_user(request))) or []
        summaries = selectors.summarize_playlists(playlists=page)
        return self.get_paginated_response(
            serializers.PlaylistSummarySerializer(summaries, many=True).data
        )

    @extend_schema(
        operation_id="create_playlist",
        request=serializers.PlaylistNameSerializer,
        responses={201: serializers.PlaylistSerializer},
    )
    def post(self, request: Request) -> Response:
        name = read_playlist_name(request)
        playlist = playlists.create_playlist(user=get_user(request), name=name)
        return create_playlist_response(playlist=playlist, status_code=status.HTTP_201_CREATED)


class PlaylistView(APIView):
    @extend_schema(operation_id="get_playlist", responses=serializers.PlaylistSerializer)
    def get(self, request: Request, playlist_id: int) -> Response:
        playlist = selectors.get_playlist(user=get_user(request), playlist_id=playlist_id)
        return create_playlist_response(playlist=playlist)

    @extend_schema(
        operation_id="rename_playlist",
        request=serializers.PlaylistNameSerializer,
        responses=serializers.PlaylistSerializer,
    )
    def patch(self, request: Request, playlist_id: int) -> Response:
        playlist = playlists.rename_playlist(
            user=get_user(request), playlist_id=playlist_id, name=read_playlist_name(request)
        )
        return create_playlist_response(playlist=playlist)

    @extend_schema(operation_id="delete_playlist", responses=NO_CONTENT)
    def delete(self, request: Request, playlist_id: int) -> Response:
        playlists.delete_playlist(user=get_user(request), playlist_id=playlist_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlaylistTrackView(APIView):
    @extend_schema(operation_id="add_playlist_track", request=None, responses=NO_CONTENT)
    def put(self, request: Request, playlist_id: int, track_id: int) -> Response:
        playlists.add_playlist_track(
            user=get_user(request), playlist_id=playlist_id, track_id=track_id
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="remove_playlist_track", responses=NO_CONTENT)
    def delete(self, request: Request, playlist_id: int, track_id: int) -> Response:
        playlists.remove_playlist_track(
            user=get_user(request), playlist_id=playlist_id, track_id=track_id
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlaylistMoveView(APIView):
    @extend_schema(
        operation_id="move_playlist_track",
        request=serializers.PlaylistMoveSerializer,
        responses=NO_CONTENT,
    )
    def post(self, request: Request, playlist_id: int) -> Response:
        serializer = serializers.PlaylistMoveSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        playlists.move_playlist_track(
            user=get_user(request), playlist_id=playlist_id, **serializer.validated_data
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class DownloadListView(APIView):
    @extend_schema(operation_id="list_downloads", responses=serializers.DownloadListSerializer)
    def get(self, request: Request) -> Response:
        results = selectors.list_device_downloads(session=get_device_session(request))
        return Response(serializers.DownloadListSerializer({"results": results, "next": None}).data)


class DownloadView(APIView):
    @extend_schema(
        operation_id="save_download",
        request=serializers.DownloadUpdateSerializer,
        responses=NO_CONTENT,
    )
    def put(self, request: Request, track_id: int) -> Response:
        serializer = serializers.DownloadUpdateSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        downloads.save_download(
            session=get_device_session(request),
            track_id=track_id,
            quality=serializer.validated_data["quality"],
            state=serializer.validated_data["state"],
            byte_count=serializer.validated_data["bytes"],
        )
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="remove_download", responses=NO_CONTENT)
    def delete(self, request: Request, track_id: int) -> Response:
        downloads.remove_download(
            user=get_user(request), track_id=track_id, session=get_device_session(request)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
