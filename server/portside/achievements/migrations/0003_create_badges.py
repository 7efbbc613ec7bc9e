from typing import Any

from django.db import migrations

BADGES = [
    ("topListener", "Top 1%", "Be among the top 1% of an artist's listeners over 90 days."),
    ("localArtists", "Local regular", "Finish a weekly challenge to hear artists from your port."),
    ("newArtists", "Explorer", "Finish a weekly challenge to discover new artists."),
    ("minutes", "Deep listener", "Finish a weekly listening time challenge."),
    ("firstPlay", "First play", "Play your first track."),
    ("streak3", "3-day streak", "Listen for 10 minutes a day, 3 days in a row."),
    ("streak7", "7-day streak", "Listen for 10 minutes a day, 7 days in a row."),
    ("streak30", "30-day streak", "Listen for 10 minutes a day, 30 days in a row."),
    ("streak100", "100-day streak", "Listen for 10 minutes a day, 100 days in a row."),
    ("artists25", "Patron", "Support 25 different artists by playing them."),
]


def create_badges(apps: Any, schema_editor: Any) -> None:
    badge_model = apps.get_model("achievements", "Badge")
    for position, (badge_id, name, description) in enumerate(BADGES):
        badge_model.objects.update_or_create(
            id=badge_id, defaults={"name": name, "description": description, "position": position}
        )


class Migration(migrations.Migration):
    dependencies = [("achievements", "0002_awards_and_rankings")]

    operations = [migrations.RunPython(create_badges, migrations.RunPython.noop)]
