"""Runs ffmpeg and ffprobe on untrusted local files."""

import subprocess
from pathlib import Path

# Demuxers that open no other file or URL, unlike playlists such as hls and concat.
INPUT_FORMATS = "aac,aiff,flac,mov,mp3,ogg,wav"
SAMPLE_RATE = 44100
# Analysis and encoding share this filter, so the measured levels are those of the output.
# Timestamps are rebuilt from the sample count because those of the file may be wrong.
STEREO_FILTER = (
    f"aformat=sample_fmts=fltp:sample_rates={SAMPLE_RATE}:channel_layouts=stereo,asetpts=N/SR/TB"
)
UNREADABLE_CAUSE = (
    "isn’t audio that we can read. Use FLAC, WAV, AIFF, ALAC, AAC, MP3, Ogg Vorbis or Opus."
)


class AudioError(Exception):
    """A file that cannot be used. cause completes a sentence that starts with the file's name."""

    def __init__(self, cause: str) -> None:
        super().__init__(cause)
        self.cause = cause


def run_program(
    program: str, *, input_path: Path, arguments: list[str], timeout_seconds: float
) -> subprocess.CompletedProcess[bytes]:
    """Run program on input_path. A non-zero exit raises CalledProcessError."""
    command = [
        program,
        "-hide_banner",
        *["-protocol_whitelist", "file"],
        *["-format_whitelist", INPUT_FORMATS],
        *["-i", f"file:{input_path}"],
        *arguments,
    ]
    try:
        return subprocess.run(
            command,
            stdin=subprocess.DEVNULL,
            capture_output=True,
            timeout=timeout_seconds,
            check=True,
        )
    except subprocess.TimeoutExpired as error:
        raise AudioError("took too long to process. Export it again and retry.") from error


def read_input(
    program: str, *, input_path: Path, arguments: list[str], timeout_seconds: float
) -> subprocess.CompletedProcess[bytes]:
    """Run a command that writes no file, so that an error exit can only be the input's fault."""
    try:
        return run_program(
            program, input_path=input_path, arguments=arguments, timeout_seconds=timeout_seconds
        )
    except subprocess.CalledProcessError as error:
        # A negative code means that a signal ended the process, and the job should be retried.
        if error.returncode < 0:
            raise
        raise AudioError(UNREADABLE_CAUSE) from error
