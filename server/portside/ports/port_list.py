"""Loads the bundled GeoNames list. data/README.md describes the file."""

import csv
import gzip
from itertools import takewhile
from pathlib import Path
from typing import Any

from portside.search.index import Document, index_documents
from portside.search.models import DocumentKind

PORT_LIST_PATH = Path(__file__).parent / "data" / "ports.csv.gz"
PORT_FIELDS = ["city", "region", "country", "lat", "lng", "time_zone", "population"]


def load_ports(*, port_model: type[Any], min_population: int) -> None:
    """Create or update the listed ports and index them. Migrations pass a historical port_model."""
    with gzip.open(PORT_LIST_PATH, "rt", encoding="utf-8", newline="") as file:
        rows = list(
            takewhile(lambda row: int(row["population"]) >= min_population, csv.DictReader(file))
        )
    port_model.objects.bulk_create(
        (port_model(id=row["id"], **{name: row[name] for name in PORT_FIELDS}) for row in rows),
        update_conflicts=True,
        update_fields=PORT_FIELDS,
        unique_fields=["id"],
    )
    index_documents(
        kind=DocumentKind.PORT,
        documents=(
            Document(
                document_id=int(row["id"]),
                text=row["city"],
                aliases=row["aliases"].split(),
                context=f"{row['region']} {row['country']} {row['qualifiers']}",
                sort_key=population_rank,
            )
            for population_rank, row in enumerate(rows)
        ),
    )
