from typing import Any

from django.core.management.base import BaseCommand

from portside.achievements.top_listeners import rank_top_listeners


class Command(BaseCommand):
    help = "Rank every artist's listeners now, and award Top 1% badges and Crew access."

    def handle(self, *args: Any, **options: Any) -> None:
        artist_count = rank_top_listeners(include_ranked=True)
        self.stdout.write(f"Ranked the listeners of {artist_count} artists.")
