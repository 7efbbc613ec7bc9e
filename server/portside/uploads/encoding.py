from pathlib import Path

from portside.catalog.models import AudioQuality
from portside.uploads.ffmpeg import STEREO_FILTER, run_program

BIT_RATES = {AudioQuality.LOW: "64k", AudioQuality.NORMAL: "128k", AudioQuality.HIGH: "256k"}


def get_encoding_timeout_seconds(*, duration_sec: float) -> float:
    return 120 + duration_sec / 2


def encode_audio(
    *, input_path: Path, output_directory: Path, gain_db: float, duration_sec: float
) -> dict[AudioQuality, Path]:
    """Write one stereo AAC file for each quality from a single decode, without tags or cover."""
    output_paths = {quality: output_directory / f"{quality}.m4a" for quality in BIT_RATES}
    labels = "".join(f"[{quality}]" for quality in BIT_RATES)
    filter_graph = f"[0:a:0]{STEREO_FILTER},volume={gain_db}dB,asplit={len(BIT_RATES)}{labels}"
    arguments = ["-loglevel", "error", "-filter_complex", filter_graph]
    for quality, bit_rate in BIT_RATES.items():
        arguments += [
            *["-map", f"[{quality}]", "-map_metadata", "-1", "-map_chapters", "-1"],
            *["-c:a", "aac", "-aac_coder", "fast", "-b:a", bit_rate],
            # Puts the index first, so that playback starts before the file has arrived.
            *["-movflags", "+faststart"],
            str(output_paths[quality]),
        ]
    run_program(
        "ffmpeg",
        input_path=input_path,
        arguments=arguments,
        timeout_seconds=get_encoding_timeout_seconds(duration_sec=duration_sec),
    )
    return output_paths
