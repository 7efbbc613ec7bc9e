import subprocess
from io import BytesIO

import numpy as np
import pytest
from django.core.files.storage import default_storage
from PIL import Image

from dev.seed.catalog import list_artist_definitions
from dev.seed.covers.rendering import STYLES, Cover, render_cover
from dev.seed.media import create_sponsor_video, store_track_audio
from dev.seed.music.composition import synthesize_section
from dev.seed.music.genres import GENRES
from dev.seed.sponsor_video import VIDEO_DURATION_SECONDS
from portside.catalog.audio_files import get_audio_storage_path
from portside.catalog.models import AudioQuality


def probe_duration_seconds(path):
    options = ["-loglevel", "error", "-show_entries", "format=duration", "-of", "csv=p=0"]
    return float(subprocess.check_output(["ffprobe", *options, path]))


@pytest.mark.parametrize("style", STYLES)
def test_each_variant_of_a_style_is_a_different_picture(style):
    pictures = {render_cover(Cover(style, variant, "rose"), pixel_size=64) for variant in range(3)}

    assert len(pictures) == 3


def test_cover_is_deterministic():
    cover = Cover("skyline", 0, "ember")

    assert render_cover(cover, pixel_size=64) == render_cover(cover, pixel_size=64)


def test_cover_is_a_square_of_the_largest_artwork_size():
    picture = Image.open(BytesIO(render_cover(Cover("sunset", 0, "apricot"))))

    assert picture.size == (1200, 1200)


def test_no_two_demo_pictures_share_a_composition():
    artists = list_artist_definitions()
    covers = [artist["picture"] for artist in artists]
    covers += [album["cover"] for artist in artists for album in artist["albums"]]

    compositions = {(cover["style"], cover["variant"]) for cover in covers}

    assert len(compositions) == len(covers)


@pytest.mark.parametrize("genre_name", GENRES)
def test_section_is_audible_and_does_not_clip(genre_name):
    samples = synthesize_section(genre=GENRES[genre_name], seed="Beacon")

    assert samples.std() > 0.05
    assert np.abs(samples).max() < 1


def test_same_seed_gives_the_same_music():
    first = synthesize_section(genre=GENRES["folk"], seed="Moss Road")
    second = synthesize_section(genre=GENRES["folk"], seed="Moss Road")

    assert np.array_equal(first, second)


def test_different_seeds_give_different_music():
    first = synthesize_section(genre=GENRES["folk"], seed="Moss Road")
    second = synthesize_section(genre=GENRES["folk"], seed="Trillium")

    assert not np.array_equal(first, second)


def test_track_is_stored_in_every_quality_with_its_real_duration():
    audio = store_track_audio(genre_name="soul", title="Quarter Past")

    assert audio.duration_sec >= 45
    for quality in AudioQuality:
        storage_path = get_audio_storage_path(audio_path=audio.audio_path, quality=quality)
        assert (
            round(probe_duration_seconds(default_storage.path(storage_path))) == audio.duration_sec
        )


def test_sponsor_video_has_the_declared_duration(tmp_path):
    video_path = tmp_path / "sponsor.mp4"

    video_path.write_bytes(create_sponsor_video())

    assert probe_duration_seconds(video_path) == pytest.approx(VIDEO_DURATION_SECONDS, abs=0.2)
