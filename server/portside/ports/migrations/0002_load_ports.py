from django.apps.registry import Apps
from django.conf import settings
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from portside.ports.port_list import load_ports


def load_bundled_ports(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    load_ports(
        port_model=apps.get_model("ports", "Port"), min_population=settings.PORT_MIN_POPULATION
    )


class Migration(migrations.Migration):
    dependencies = [("ports", "0001_initial"), ("search", "0002_fts_table")]

    operations = [migrations.RunPython(load_bundled_ports, migrations.RunPython.noop)]
