"""Applies the crediting rules to one upload in memory, so that its query count is constant."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from functools import cache, cached_property
from zoneinfo import ZoneInfo, available_timezones

from portside.accounts.models import User
from portside.ads.free_time import FreeTime, get_free_time, save_free_time
from portside.billing.booking import get_booking_month, get_last_closed_month, is_month_closed
from portside.plays.models import MIN_COUNTED_SECONDS, DailyTotal, PlayEvent, PlayExtension
from portside.plays.reports import PlayReport
from portside.plays.selectors import get_port_time_zone
from portside.plays.totals import Credit, update_running_totals

MAX_DAILY_SECONDS = 24 * 60 * 60

PlayKey = tuple[int, datetime]


@cache
def get_known_time_zones() -> set[str]:
    return available_timezones()


def get_counted_seconds(seconds_played: int) -> int:
    return seconds_played if seconds_played >= MIN_COUNTED_SECONDS else 0


class PlayBatch:
    """Create, fill and save an instance within one transaction."""

    def __init__(
        self,
        *,
        user: User,
        paid_periods: Sequence[tuple[datetime, datetime]],
        reports: Sequence[PlayReport],
    ) -> None:
        self.user = user
        self.last_closed_month = get_last_closed_month()
        self.paid_periods = paid_periods
        self.spent_free_seconds = 0
        start_times = [report.started_at for report in reports]
        self.time_range = (min(start_times), max(start_times))
        self.daily_seconds = self.load_daily_seconds()
        self.plays = self.load_plays(track_ids={report.track_id for report in reports})
        self.changed_plays: dict[PlayKey, PlayEvent] = {}
        self.extensions: list[PlayExtension] = []
        self.credits: list[Credit] = []

    @cached_property
    def free_time(self) -> FreeTime:
        return get_free_time(user=self.user)

    def load_daily_seconds(self) -> Counter[date]:
        # A local date is within a day of the UTC date, and so within two of any other.
        margin = timedelta(days=2)
        first_start, last_start = self.time_range
        date_range = (first_start.date() - margin, last_start.date() + margin)
        totals = DailyTotal.objects.filter(user=self.user, date__range=date_range)
        return Counter(dict(totals.values_list("date", "seconds")))

    def load_plays(self, *, track_ids: set[int]) -> dict[PlayKey, PlayEvent]:
        """Return stored plays, with their extensions included in the in-memory seconds_played."""
        stored_plays = PlayEvent.objects.filter(
            user=self.user, started_at__range=self.time_range, track__in=track_ids
        )
        closed_plays = {play.id: play for play in stored_plays if self.is_closed(play.month)}
        if closed_plays:
            extensions = PlayExtension.objects.filter(play__in=closed_plays)
            for extension in extensions.order_by("seconds_played"):
                closed_plays[extension.play_id].seconds_played = extension.seconds_played
        return {(play.track_id, play.started_at): play for play in stored_plays}

    def add_report(self, *, report: PlayReport, artist_id: int, duration_sec: int) -> None:
        key = (report.track_id, report.started_at)
        if key not in self.plays:
            self.plays[key] = self.build_play(report=report, artist_id=artist_id)
        play = self.plays[key]
        local_date = play.started_at.astimezone(ZoneInfo(play.time_zone)).date()
        previous_counted_seconds = get_counted_seconds(play.seconds_played)
        daily_limit = MAX_DAILY_SECONDS - self.daily_seconds[local_date] + previous_counted_seconds
        added_seconds = min(report.seconds_played, duration_sec, daily_limit) - play.seconds_played
        if added_seconds > 0 and not self.is_paid_at(play.started_at):
            added_seconds = self.free_time.spend_seconds(added_seconds)
            self.spent_free_seconds += added_seconds
        if added_seconds <= 0:
            return

        play.seconds_played += added_seconds
        counted_seconds = get_counted_seconds(play.seconds_played) - previous_counted_seconds
        month = self.book_growth(play=play, counted_seconds=counted_seconds)
        if counted_seconds:
            self.daily_seconds[local_date] += counted_seconds
            self.credits.append(
                Credit(play.artist_id, play.started_at, local_date, month, counted_seconds)
            )

    def build_play(self, *, report: PlayReport, artist_id: int) -> PlayEvent:
        is_known_zone = report.time_zone in get_known_time_zones()
        return PlayEvent(
            user_id=self.user.id,
            track_id=report.track_id,
            artist_id=artist_id,
            started_at=report.started_at,
            seconds_played=0,
            offline=report.offline,
            time_zone=report.time_zone if is_known_zone else get_port_time_zone(user=self.user),
            month=self.get_month(report.started_at),
        )

    def book_growth(self, *, play: PlayEvent, counted_seconds: int) -> str:
        """Record play's new length without changing a closed month. Return the month credited."""
        if not self.is_closed(play.month):
            self.changed_plays[play.track_id, play.started_at] = play
            return play.month
        month = self.get_month(play.started_at)
        self.extensions.append(
            PlayExtension(
                play=play,
                seconds_played=play.seconds_played,
                counted_seconds=counted_seconds,
                month=month,
            )
        )
        return month

    def get_month(self, started_at: datetime) -> str:
        return get_booking_month(occurred_at=started_at, last_closed_month=self.last_closed_month)

    def is_closed(self, month: str) -> bool:
        return is_month_closed(month=month, last_closed_month=self.last_closed_month)

    def is_paid_at(self, instant: datetime) -> bool:
        return any(start <= instant < end for start, end in self.paid_periods)

    def save(self) -> None:
        PlayEvent.objects.bulk_create(
            self.changed_plays.values(),
            update_conflicts=True,
            unique_fields=["user", "started_at", "track"],
            update_fields=["seconds_played"],
        )
        PlayExtension.objects.bulk_create(self.extensions)
        update_running_totals(
            user=self.user, credits=self.credits, daily_seconds=self.daily_seconds
        )
        if self.spent_free_seconds:
            save_free_time(user=self.user, free_time=self.free_time)
