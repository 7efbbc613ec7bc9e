from django.urls.converters import IntConverter

from portside.common.serializers import ID_PATTERN


class IdConverter(IntConverter):
    """Matches <id:name>: a primary key that fits the database's integer type."""

    regex = ID_PATTERN
