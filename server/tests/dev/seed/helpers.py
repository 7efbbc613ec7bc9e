from functools import partial
from io import StringIO
from unittest.mock import patch

from django.core.management import call_command

from dev.seed.covers.rendering import render_cover
from dev.seed.media import StoredAudio
from portside.ports.models import Port
from portside.ports.port_list import load_ports

# The test settings load only larger cities than Bergen, the smallest demo port.
MIN_DEMO_PORT_POPULATION = 250_000


def seed_without_encoding():
    """Run seed_demo with tiny pictures and no audio or video, which test_media.py covers."""
    load_ports(port_model=Port, min_population=MIN_DEMO_PORT_POPULATION)
    with (
        patch("dev.seed.catalog.store_track_audio", return_value=StoredAudio("audio/demo", 200)),
        patch("dev.seed.catalog.render_cover", partial(render_cover, pixel_size=16)),
        patch.dict("portside.media.artwork.ARTWORK_PIXEL_SIZES", small=8, medium=8, large=8),
        patch("dev.seed.demo.create_sponsor_video", return_value=b"video"),
        patch("dev.seed.libraries.default_storage.size", return_value=1_000_000),
    ):
        call_command("seed_demo", stdout=StringIO())
