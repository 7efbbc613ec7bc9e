"""Sponsor ads with generated videos, and the POST /dev/ads fixture endpoint."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.files.base import ContentFile
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.ads.models import SponsorAd
from portside.ads.video import MAX_DURATION_SECONDS, read_video_duration
from portside.common.serializers import Serializer
from portside.ports.models import Port

GRADIENT_SOURCE = "gradients=size=360x640:rate=24:c0=0x17404a:c1=0xe89d72:speed=0.04:seed=1"


def generate_video(*, duration_sec: float) -> bytes:
    """Return a silent H.264 MP4 of a moving gradient."""
    with TemporaryDirectory() as output_directory:
        output_path = Path(output_directory) / "ad.mp4"
        command = [
            *["ffmpeg", "-nostdin", "-loglevel", "error"],
            *["-f", "lavfi", "-i", GRADIENT_SOURCE, "-t", str(duration_sec)],
            *["-c:v", "libx264", "-preset", "ultrafast", "-pix_fmt", "yuv420p"],
            *["-movflags", "+faststart", str(output_path)],
        ]
        subprocess.run(command, check=True)
        return output_path.read_bytes()


def create_sponsor_ad(
    *,
    sponsor_name: str = "Harbor Records",
    duration_sec: int = 2,
    price_per_view_micros: int = 4000,
    budget_micros: int = 100_000_000,
    port: Port | None = None,
) -> SponsorAd:
    video = ContentFile(generate_video(duration_sec=duration_sec), name="ad.mp4")
    return SponsorAd.objects.create(
        sponsor_name=sponsor_name,
        video=video,
        duration_sec=read_video_duration(video=video),
        price_per_view_micros=price_per_view_micros,
        budget_micros=budget_micros,
        port=port,
    )


class AdFixtureSerializer(Serializer):
    sponsor_name = serializers.CharField(required=False, max_length=120)
    duration_sec = serializers.IntegerField(
        required=False, min_value=1, max_value=MAX_DURATION_SECONDS
    )
    price_per_view_micros = serializers.IntegerField(required=False, min_value=0)
    budget_micros = serializers.IntegerField(required=False, min_value=0)
    port_id = serializers.PrimaryKeyRelatedField(
        source="port", queryset=Port.objects.all(), required=False, allow_null=True
    )


class AdFixtureView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)
    schema = None

    def post(self, request: Request) -> Response:
        serializer = AdFixtureSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        ad = create_sponsor_ad(**serializer.validated_data)
        return Response({"id": str(ad.id), "duration_sec": ad.duration_sec}, status=201)
