import json
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any, NamedTuple

from django.core.exceptions import ValidationError
from django.core.files import File
from django.core.files.storage import default_storage

from portside.ads.models import SponsorAd
from portside.uploads.ffmpeg import AudioError, read_input

MAX_VIDEO_BYTES = 100 * 1024 * 1024
MAX_DURATION_SECONDS = 120
PROBE_TIMEOUT_SECONDS = 10
UNSUPPORTED_MESSAGE = "Upload an MP4 file with H.264 video, which every phone can play."


class StagedVideo(NamedTuple):
    """A probed and stored upload, or the error that refused it."""

    storage_path: str = ""
    duration_sec: int = 0
    error: ValidationError | None = None


@contextmanager
def stage_video(*, video: File[Any]) -> Iterator[StagedVideo]:
    """Probe and store video. Delete the file afterwards unless a SponsorAd refers to it."""
    try:
        duration_sec = read_video_duration(video=video)
    except ValidationError as error:
        yield StagedVideo(error=error)
        return
    storage_path = default_storage.save(f"ads/{uuid.uuid4().hex}.mp4", video)
    try:
        yield StagedVideo(storage_path, duration_sec)
    finally:
        if not SponsorAd.objects.filter(video=storage_path).exists():
            default_storage.delete(storage_path)


def read_video_duration(*, video: File[Any]) -> int:
    """Return the seconds of video, rounded down so that a complete view always verifies."""
    if video.size > MAX_VIDEO_BYTES:
        raise ValidationError(f"The video must be at most {MAX_VIDEO_BYTES // 1024**2} MB.")
    # Native players choose a demuxer by the file extension.
    if Path(str(video.name)).suffix.lower() != ".mp4":
        raise ValidationError(UNSUPPORTED_MESSAGE)
    streams = probe_video_streams(video=video)
    if not streams or streams[0].get("codec_name") != "h264":
        raise ValidationError(UNSUPPORTED_MESSAGE)
    duration_sec = int(float(streams[0].get("duration", 0)))
    if not 1 <= duration_sec <= MAX_DURATION_SECONDS:
        raise ValidationError(f"The video must last from 1 to {MAX_DURATION_SECONDS} seconds.")
    return duration_sec


def probe_video_streams(*, video: File[Any]) -> list[dict[str, Any]]:
    with NamedTemporaryFile() as local_file:
        local_file.writelines(video.chunks())
        local_file.flush()
        try:
            result = read_input(
                "ffprobe",
                input_path=Path(local_file.name),
                arguments=["-select_streams", "v", "-show_streams", "-of", "json"],
                timeout_seconds=PROBE_TIMEOUT_SECONDS,
            )
        except AudioError as error:
            raise ValidationError(UNSUPPORTED_MESSAGE) from error
    streams: list[dict[str, Any]] = json.loads(result.stdout.decode(errors="replace"))["streams"]
    return streams
