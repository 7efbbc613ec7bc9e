"""POST /dev/artists: a released artist whose tracks play a test tone."""

import subprocess
import uuid
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

from django.db import transaction
from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from portside.catalog.audio_files import store_audio_files
from portside.catalog.models import NAME_MAX_LENGTH, Artist, AudioQuality, Track
from portside.catalog.services.albums import create_album
from portside.catalog.services.artists import create_artist
from portside.catalog.services.releases import publish_album
from portside.catalog.services.tracks import MAX_ALBUM_TRACK_COUNT, create_track, set_track_audio
from portside.common.serializers import IdField, Serializer
from portside.ports.models import Port
from portside.uploads.loudness import MAX_DURATION_SECONDS

TONE_ARGUMENTS = ["-f", "lavfi", "-i", "sine=frequency=220:sample_rate=16000:duration=8"]


class TrackFixtureSerializer(Serializer):
    id = IdField(read_only=True)
    title = serializers.CharField(max_length=NAME_MAX_LENGTH)
    duration_sec = serializers.IntegerField(min_value=1, max_value=MAX_DURATION_SECONDS)
    album_id = IdField(read_only=True)


class ArtistFixtureSerializer(Serializer):
    name = serializers.CharField(max_length=NAME_MAX_LENGTH)
    port_id = serializers.PrimaryKeyRelatedField(queryset=Port.objects.all(), source="port")
    tracks = TrackFixtureSerializer(many=True, default=list)


class ArtistFixtureView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    def post(self, request: Request) -> Response:
        serializer = ArtistFixtureSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        artist = create_released_artist(**serializer.validated_data)
        tracks = Track.objects.filter(artist=artist).order_by("id")
        reply = {
            "id": str(artist.id),
            "email": artist.user.email,
            "tracks": TrackFixtureSerializer(tracks, many=True).data,
        }
        return Response(reply, status=status.HTTP_201_CREATED)


def create_released_artist(*, name: str, port: Port, tracks: list[dict[str, Any]]) -> Artist:
    audio_paths = store_tones(durations_sec={track["duration_sec"] for track in tracks})
    with transaction.atomic():
        user = User.objects.create(
            email=f"artist-{uuid.uuid4().hex}@example.com",
            display_name=name[:DISPLAY_NAME_MAX_LENGTH],
            port=port,
        )
        artist = create_artist(user=user, name=name, home_port=port, is_human_made=True)
        for start in range(0, len(tracks), MAX_ALBUM_TRACK_COUNT):
            album = create_album(artist=artist, title=name)
            for track in tracks[start : start + MAX_ALBUM_TRACK_COUNT]:
                set_track_audio(
                    track=create_track(album=album, title=track["title"]),
                    audio_path=audio_paths[track["duration_sec"]],
                    duration_sec=track["duration_sec"],
                )
            publish_album(album=album, is_human_made=True)
    return artist


def store_tones(*, durations_sec: set[int]) -> dict[int, str]:
    """Return an audio_path for each duration.

    One short clip is encoded and then looped by stream copy, so that hours take under a second.
    """
    audio_paths = {}
    with TemporaryDirectory() as directory:
        clip_path = Path(directory) / "clip.m4a"
        tone_path = Path(directory) / "tone.m4a"
        run_ffmpeg(*TONE_ARGUMENTS, "-c:a", "aac", "-b:a", "12k", str(clip_path))
        for duration_sec in durations_sec:
            run_ffmpeg(
                *["-stream_loop", "-1", "-i", str(clip_path), "-t", str(duration_sec)],
                *["-c", "copy", "-movflags", "+faststart", str(tone_path)],
            )
            file_paths = dict.fromkeys(AudioQuality, tone_path)
            audio_paths[duration_sec] = store_audio_files(file_paths=file_paths)
    return audio_paths


def run_ffmpeg(*arguments: str) -> None:
    command = ["ffmpeg", "-nostdin", "-loglevel", "error", "-y", *arguments]
    subprocess.run(command, check=True, timeout=60)
