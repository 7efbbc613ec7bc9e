from rest_framework import serializers

from portside.achievements.serializers import ChallengeProgressSerializer, StreakSerializer
from portside.catalog.serializers import (
    AlbumSummarySerializer,
    ArtistReferenceSerializer,
    ArtistSummarySerializer,
    TrackSerializer,
)
from portside.common.serializers import IdField, Serializer
from portside.discussions.serializers import TalkPostSerializer
from portside.media.serializers import ArtworkField
from portside.ports.serializers import PortSerializer
from portside.search.serializers import SearchQuerySerializer
from portside.shows.serializers import ShowSerializer, ShowSummarySerializer


class CatalogSearchQuerySerializer(SearchQuerySerializer):
    port_only = serializers.BooleanField(default=False)


class SearchResultsSerializer(Serializer):
    artists = ArtistSummarySerializer(many=True)
    albums = AlbumSummarySerializer(many=True)
    tracks = TrackSerializer(many=True)


class TopArtistSerializer(Serializer):
    rank = serializers.IntegerField()
    artist = ArtistSummarySerializer()
    seconds = serializers.IntegerField()
    is_local = serializers.BooleanField()


class LeaderboardEntrySerializer(Serializer):
    rank = serializers.IntegerField()
    user_id = IdField()
    display_name = serializers.CharField(allow_blank=True)
    seconds = serializers.IntegerField()


class PortReportQuerySerializer(Serializer):
    week_start = serializers.DateField(
        required=False, help_text="Any date of the week. Defaults to the port's current week."
    )


class PortReportSerializer(Serializer):
    port = PortSerializer()
    week_start = serializers.DateField()
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    previous_week_start = serializers.DateField(
        allow_null=True, help_text="Null when the port has no earlier activity."
    )
    next_week_start = serializers.DateField(allow_null=True, help_text="Null in the current week.")
    total_seconds = serializers.IntegerField()
    top_artists = TopArtistSerializer(many=True)
    shows = ShowSerializer(many=True, help_text="The week's hottest shows, in date order.")
    show_count = serializers.IntegerField()
    new_posts = TalkPostSerializer(many=True)
    new_post_count = serializers.IntegerField()
    leaderboard = LeaderboardEntrySerializer(source="leaderboard.entries", many=True)
    viewer_entry = LeaderboardEntrySerializer(
        source="leaderboard.viewer_entry",
        allow_null=True,
        help_text="Null when the viewer has left leaderboards or has no plays in the week.",
    )


class ReportTeaserSerializer(Serializer):
    week_start = serializers.DateField()
    top_artist = TopArtistSerializer()


class FeaturedAlbumSerializer(Serializer):
    id = IdField(source="album.id")
    title = serializers.CharField(source="album.title")
    artist = ArtistReferenceSerializer(source="album.artist")
    artwork = ArtworkField(source="album.artwork_key")
    release_date = serializers.DateField(source="album.release_date", allow_null=True)
    is_new = serializers.BooleanField(help_text="Released in the last 7 days.")


class TouringArtistSerializer(Serializer):
    """An artist with their next show in the listener's port."""

    id = IdField(source="artist.id")
    name = serializers.CharField(source="artist.name")
    artwork = ArtworkField(source="artist.artwork_key")
    show = ShowSummarySerializer(source="*")


class NearbyPortSerializer(Serializer):
    port = PortSerializer()
    distance_km = serializers.IntegerField()
    artists = ArtistSummarySerializer(many=True)


class HomeSerializer(Serializer):
    port = PortSerializer(allow_null=True)
    local_artists = ArtistSummarySerializer(many=True)
    featured_album = FeaturedAlbumSerializer(allow_null=True)
    touring_artists = TouringArtistSerializer(source="touring_shows", many=True)
    recent_tracks = TrackSerializer(many=True)
    streak = StreakSerializer()
    challenges = ChallengeProgressSerializer(many=True)
    port_report = ReportTeaserSerializer(allow_null=True)
    nearby_ports = NearbyPortSerializer(many=True, help_text="Empty when the port has artists.")


class CrewCardSerializer(Serializer):
    is_member = serializers.BooleanField()
    web_price_label = serializers.CharField(
        allow_null=True, help_text="Null when the Crew is not for sale or prices are hidden."
    )


class ArtistProfileSerializer(Serializer):
    id = IdField(source="artist.id")
    name = serializers.CharField(source="artist.name")
    artwork = ArtworkField(source="artist.artwork_key")
    bio = serializers.CharField(source="artist.bio", allow_blank=True)
    home_port = PortSerializer(source="artist.home_port")
    human_certified_at = serializers.DateTimeField(source="artist.human_certified_at")
    tracks = TrackSerializer(many=True, help_text="The start of /artists/{id}/tracks.")
    track_count = serializers.IntegerField()
    albums = AlbumSummarySerializer(many=True)
    shows = ShowSerializer(many=True)
    crew_enabled = serializers.BooleanField()
    crew = CrewCardSerializer(allow_null=True)
    percentile = serializers.IntegerField(
        allow_null=True, help_text="0 to 99. The viewer is in the top 100 − percentile percent."
    )
