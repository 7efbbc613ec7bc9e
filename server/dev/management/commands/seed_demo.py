from typing import Any

from django.core.management.base import BaseCommand

from dev.seed.accounts import MODERATOR_PASSWORD
from dev.seed.demo import is_demo_seeded, seed_demo


class Command(BaseCommand):
    help = "Creates the synthetic demo data and the test logins, unless they exist."

    def handle(self, *args: Any, **options: Any) -> None:
        if is_demo_seeded():
            self.stdout.write("The demo data already exists.")
            return
        self.stdout.write("Creating the demo data.")
        seed_demo()
        self.stdout.write(
            "Sign in as paid@example.com, free@example.com, artist@example.com or "
            f"moderator@example.com. The moderator's Django admin password is {MODERATOR_PASSWORD}."
        )
