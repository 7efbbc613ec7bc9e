from types import SimpleNamespace

import pytest
from rest_framework import serializers

from portside.common.camel_case import CamelCaseJsonRenderer
from portside.common.serializers import Serializer


class TitleSerializer(Serializer):
    title = serializers.CharField(source="album.title", allow_null=True)


@pytest.mark.parametrize(
    ("instance", "expected_title"),
    [
        pytest.param(SimpleNamespace(album=SimpleNamespace(title="Tide")), "Tide", id="attribute"),
        pytest.param({"album": {"title": "Tide"}}, "Tide", id="key"),
        pytest.param(
            SimpleNamespace(album=SimpleNamespace(title=lambda: "Tide")), "Tide", id="method"
        ),
        pytest.param(SimpleNamespace(album=None), None, id="null relation"),
    ],
)
def test_a_field_reads_every_kind_of_source(instance, expected_title):
    assert TitleSerializer(instance).data == {"title": expected_title}


def test_a_missing_optional_field_is_omitted():
    class OptionalSerializer(Serializer):
        title = serializers.CharField(required=False)

    assert OptionalSerializer(SimpleNamespace()).data == {}


def test_a_write_only_field_is_omitted():
    class CodeSerializer(Serializer):
        code = serializers.CharField(write_only=True)

    assert CodeSerializer({"code": "123456"}).data == {}


def test_the_renderer_camelizes_nested_keys_and_leaves_values():
    data = {"top_artists": [{"display_name": "snake_case", "tag_names": ("lo_fi",)}]}

    rendered = CamelCaseJsonRenderer().render(data)

    assert rendered == b'{"topArtists":[{"displayName":"snake_case","tagNames":["lo_fi"]}]}'
