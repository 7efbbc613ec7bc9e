from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from dev.seed.accounts import FREE_LISTENER, PAID_LISTENER
from dev.seed.context import Definition, SeedContext, get_port, load_definitions
from dev.seed.listening_plans import ListeningPlanner, Session
from portside.achievements.tasks import award_badges
from portside.achievements.top_listeners import rank_top_listeners
from portside.ads.selectors import get_unavailable_reason
from portside.ads.services import issue_ad_view, verify_ad_view
from portside.catalog.models import Track
from portside.common.months import get_month_start
from portside.plays.reports import PlayReport
from portside.plays.services import record_plays

FAVORITE_ARTIST_WEIGHTS = (42, 25, 17, 10, 6)
# The probability that a play of a background listener is any track, not a favourite artist's.
EXPLORATION_PROBABILITY = 0.2
UPLOAD_DAYS_AGO = (0, 1, 3, 7, 14, 21, 35, 49, 63, 77)
RANKING_DAYS_AGO = (14, 7, 0)


def schedule_listening(context: SeedContext) -> None:
    # Plays are uploaded in a few batches for speed. Month starts put each before its close.
    upload_times = sorted(
        {context.get_past_instant(days=days) for days in UPLOAD_DAYS_AGO}
        | {get_month_start(month) for month in context.list_months()}
    )
    for definition in load_definitions("listeners")["listeners"]:
        listener = SimulatedListener(context, definition)
        if listener.name == FREE_LISTENER:
            schedule_free_sessions(context, listener)
        else:
            schedule_uploads(context, listener, upload_times)
    for days in RANKING_DAYS_AGO:
        context.timeline.schedule(context.get_past_instant(days=days), rank_top_listeners)
    for upload_time in upload_times:
        context.timeline.schedule(upload_time, award_badges)


class SimulatedListener:
    def __init__(self, context: SeedContext, definition: Definition) -> None:
        self.name: str = definition["name"]
        self._context = context
        self._definition = definition
        self._time_zone = get_port(definition["port"]).time_zone
        self._random = Random(self.name)

    def plan_sessions(self) -> Iterator[Session]:
        planner = ListeningPlanner(
            start=self._context.history_start,
            now=self._context.now,
            time_zone=self._time_zone,
            seed=self.name,
        )
        if self.name == PAID_LISTENER:
            return planner.plan_paid_listener()
        if self.name == FREE_LISTENER:
            return planner.plan_free_listener()
        return planner.plan_other_listener(weekly_minutes=self._definition["weekly_minutes"])

    def upload_sessions(self, sessions: list[Session]) -> None:
        plays = [play for session in sessions for play in self._iterate_plays(session)]
        record_plays(user=self._context.users[self.name], plays=plays)

    def watch_ad(self) -> None:
        user = self._context.users[self.name]
        if get_unavailable_reason(user=user) is None:
            view = issue_ad_view(user=user)
            self._context.timeline.schedule(
                view.completes_at, verify_ad_view, user=user, network_txn_id=view.network_txn_id
            )

    def _iterate_plays(self, session: Session) -> Iterator[PlayReport]:
        tracks = [
            track
            for track in self._context.tracks.values()
            if track.release_at
            and track.release_at <= session.started_at
            and not track.early_crew_until
        ]
        titles = iter(session.track_titles)
        max_play_seconds = session.seconds // max(len(session.track_titles), 1)
        elapsed_seconds = 0
        while elapsed_seconds < session.seconds:
            started_at = session.started_at + timedelta(seconds=elapsed_seconds)
            if started_at > timezone.now():
                return
            title = next(titles, None)
            track = self._context.tracks[title] if title else self._choose_track(tracks)
            seconds = min(track.duration_sec, max_play_seconds, session.seconds - elapsed_seconds)
            yield PlayReport(track.id, started_at, seconds, time_zone=self._time_zone)
            elapsed_seconds += seconds

    def _choose_track(self, tracks: list[Track]) -> Track:
        is_background_listener = self.name not in (PAID_LISTENER, FREE_LISTENER)
        if is_background_listener and self._random.random() < EXPLORATION_PROBABILITY:
            return self._random.choice(tracks)
        favorites = self._definition["favorite_artists"]
        [name] = self._random.choices(favorites, FAVORITE_ARTIST_WEIGHTS[: len(favorites)])
        return self._random.choice([track for track in tracks if track.artist.name == name])


def schedule_uploads(
    context: SeedContext, listener: SimulatedListener, upload_times: list[datetime]
) -> None:
    sessions_by_upload_time = defaultdict(list)
    for session in listener.plan_sessions():
        index = bisect_left(upload_times, get_session_end(context, session))
        sessions_by_upload_time[upload_times[index]].append(session)
    for upload_time, sessions in sessions_by_upload_time.items():
        context.timeline.schedule(upload_time, listener.upload_sessions, sessions)


def schedule_free_sessions(context: SeedContext, listener: SimulatedListener) -> None:
    """Upload each session by itself, because the next ad is offered only once it is spent."""
    for session in listener.plan_sessions():
        context.timeline.schedule(session.started_at, listener.watch_ad)
        ended_at = get_session_end(context, session)
        context.timeline.schedule(ended_at, listener.upload_sessions, [session])


def get_session_end(context: SeedContext, session: Session) -> datetime:
    return min(session.started_at + timedelta(seconds=session.seconds), context.now)
