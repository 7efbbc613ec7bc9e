from datetime import UTC, datetime, timedelta

from django.utils import timezone

from dev.seed.timeline import Timeline

END = datetime(2026, 6, 15, tzinfo=UTC)
ONE_DAY = timedelta(days=1)


def test_actions_run_in_chronological_order_with_the_clock_at_their_instant():
    timeline = Timeline(end=END)
    observed_times = []
    for instant in (END, END - ONE_DAY):
        timeline.schedule(instant, lambda: observed_times.append(timezone.now()))

    timeline.run()

    assert observed_times == [END - ONE_DAY, END]


def test_action_after_the_end_does_not_run():
    timeline = Timeline(end=END)
    calls = []
    timeline.schedule(END + ONE_DAY, calls.append, "future")

    timeline.run()

    assert calls == []


def test_action_can_schedule_another_action():
    timeline = Timeline(end=END)
    calls = []
    timeline.schedule(END - ONE_DAY, timeline.schedule, END, calls.append, "follow-up")

    timeline.run()

    assert calls == ["follow-up"]


def test_the_clock_keeps_the_microseconds_of_each_instant():
    timeline = Timeline(end=END)
    instants = [END - ONE_DAY + timedelta(microseconds=offset) for offset in range(100)]
    observed_times = []
    for instant in instants:
        timeline.schedule(instant, lambda: observed_times.append(timezone.now()))

    timeline.run()

    assert observed_times == instants
