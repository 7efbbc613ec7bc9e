"""Reads the codec, tags and embedded cover of an audio file."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from portside.uploads.ffmpeg import UNREADABLE_CAUSE, AudioError, read_input
from portside.uploads.models import TAG_MAX_LENGTH

PROBE_TIMEOUT_SECONDS = 30
CODEC_PATTERN = re.compile(r"aac|alac|flac|mp3|opus|vorbis|pcm_\w+")
# Matches the 3 of "3", "03/12" and "CD3".
NUMBER_PATTERN = re.compile(r"[0-9]{1,6}")


@dataclass(frozen=True)
class AudioTags:
    title: str
    album_title: str
    disc_number: int | None
    track_number: int | None
    cover_stream_index: int | None


def read_tags(*, input_path: Path) -> AudioTags:
    result = read_input(
        "ffprobe",
        input_path=input_path,
        arguments=["-show_format", "-show_streams", "-of", "json"],
        timeout_seconds=PROBE_TIMEOUT_SECONDS,
    )
    report = json.loads(result.stdout.decode(errors="replace"))
    audio_streams = [stream for stream in report["streams"] if stream.get("codec_type") == "audio"]
    if not audio_streams or not CODEC_PATTERN.fullmatch(audio_streams[0].get("codec_name", "")):
        raise AudioError(UNREADABLE_CAUSE)

    # Ogg keeps its tags on the stream; the other containers keep them on the file.
    raw_tags = audio_streams[0].get("tags", {}) | report["format"].get("tags", {})
    tags = {key.lower(): " ".join(value.split()) for key, value in raw_tags.items()}
    pictures = [stream for stream in report["streams"] if stream["disposition"]["attached_pic"]]
    pictures.sort(key=lambda stream: stream.get("tags", {}).get("comment") != "Cover (front)")
    return AudioTags(
        title=tags.get("title", "")[:TAG_MAX_LENGTH],
        album_title=tags.get("album", ""),
        disc_number=parse_number(tags.get("disc", "")),
        track_number=parse_number(tags.get("track", "")),
        cover_stream_index=pictures[0]["index"] if pictures else None,
    )


def extract_cover(*, input_path: Path, stream_index: int) -> bytes:
    return read_input(
        "ffmpeg",
        input_path=input_path,
        arguments=["-map", f"0:{stream_index}", "-c", "copy", "-f", "image2pipe", "pipe:1"],
        timeout_seconds=PROBE_TIMEOUT_SECONDS,
    ).stdout


def parse_number(value: str) -> int | None:
    match = NUMBER_PATTERN.search(value)
    return int(match.group()) if match else None
