import sqlite3
from contextlib import closing
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection


class Command(BaseCommand):
    help = "Copy a consistent snapshot of the database to OUTPUT_PATH while the server runs."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_path", type=Path)

    def handle(self, *args: Any, output_path: Path, **options: Any) -> None:
        if output_path.exists():
            raise CommandError(f"output_path {output_path} already exists.")
        output_path.parent.mkdir(parents=True, exist_ok=True)

        # The rename keeps an interrupted backup from looking complete.
        partial_path = output_path.with_name(f"{output_path.name}.partial")
        partial_path.touch(mode=0o600)
        connection.ensure_connection()
        with closing(sqlite3.connect(partial_path)) as target:
            connection.connection.backup(target)
        partial_path.rename(output_path)
        self.stdout.write(f"Wrote {output_path}.")
