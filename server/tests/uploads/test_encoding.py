import pytest
from django.core.files.storage import default_storage

from tests.uploads.audio import (
    generate_audio,
    get_output_path,
    list_output_streams,
    measure_channel_peaks,
    measure_output,
)

QUIET_SIGNAL = "0.05*sin(2*PI*1000*t)"
LOUD_SIGNAL = "0.5*sin(2*PI*1000*t)"


@pytest.mark.parametrize(
    ("suffix", "codec"),
    [
        ("flac", "flac"),
        ("wav", "pcm_s24le"),
        ("aiff", "pcm_s16be"),
        ("m4a", "alac"),
        ("m4a", "aac"),
        ("aac", "aac"),
        ("mp3", "libmp3lame"),
        ("ogg", "libvorbis"),
        ("opus", "libopus"),
    ],
)
def test_each_listed_format_is_encoded(upload_files, suffix, codec):
    [track] = upload_files({f"song.{suffix}": generate_audio(suffix, options=("-c:a", codec))})

    assert track.duration_sec == 2
    assert get_output_path(track).is_file()


def test_three_qualities_have_rising_sizes(upload_files):
    [track] = upload_files({"noise.wav": generate_audio(signal="random(0)-0.5|random(1)*t/4")})

    sizes = [
        get_output_path(track, quality).stat().st_size for quality in ("low", "normal", "high")
    ]
    assert sizes[0] < sizes[1] < sizes[2]


def test_the_index_precedes_the_audio_data(upload_files):
    [track] = upload_files({"song.wav": generate_audio()})

    content = get_output_path(track).read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_the_original_is_kept(upload_files):
    [track] = upload_files({"song.wav": generate_audio()})

    with default_storage.open(track.uploads.get().original_path) as original:
        assert original.read() == generate_audio()


def test_mono_plays_in_both_channels(upload_files):
    [track] = upload_files({"mono.wav": generate_audio()})

    assert min(measure_channel_peaks(track)) > 0.1


def test_surround_becomes_stereo_aac(upload_files):
    [track] = upload_files({"5.1.flac": generate_audio("flac", signal="|".join([LOUD_SIGNAL] * 6))})

    [stream] = list_output_streams(track)
    assert (stream["codec_name"], stream["channels"]) == ("aac", 2)


@pytest.mark.parametrize("header_sample_count", [0, 48_000 * 600])
def test_duration_is_measured_by_decoding(upload_files, header_sample_count):
    content = bytearray(generate_audio("flac", seconds=3))
    # Bytes 22 to 25 are the low 32 bits of the sample count in FLAC's STREAMINFO block.
    content[22:26] = header_sample_count.to_bytes(4, "big")

    [track] = upload_files({"song.flac": bytes(content)})

    assert track.duration_sec == 3


@pytest.mark.parametrize("signal", [QUIET_SIGNAL, LOUD_SIGNAL])
def test_loudness_is_normalized_to_minus_14_lufs(upload_files, signal):
    [track] = upload_files({"song.wav": generate_audio(signal=signal)})

    assert measure_output(track).loudness_lufs == pytest.approx(-14, abs=0.7)


def test_one_album_gain_keeps_the_difference_between_tracks(upload_files):
    upload_files({"1.wav": generate_audio(signal=QUIET_SIGNAL)})

    quiet_track, loud_track = upload_files({"2.wav": generate_audio(signal=LOUD_SIGNAL)})

    difference = (
        measure_output(loud_track).loudness_lufs - measure_output(quiet_track).loudness_lufs
    )
    assert difference == pytest.approx(20, abs=0.5)


def test_gain_stops_before_a_peak_clips(upload_files):
    signal = "(0.02+0.6*between(t,1,1.005))*sin(2*PI*1000*t)"

    [track] = upload_files({"song.wav": generate_audio(signal=signal, seconds=4)})

    assert -4 < measure_output(track).true_peak_dbfs < 0


def test_silence_is_accepted(upload_files):
    [track] = upload_files({"silence.wav": generate_audio(signal="0")})

    assert track.duration_sec == 2
