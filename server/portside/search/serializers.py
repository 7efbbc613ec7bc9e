from rest_framework import serializers

from portside.common.serializers import Serializer
from portside.search.query import QUERY_MAX_LENGTH


class SearchQuerySerializer(Serializer):
    q = serializers.CharField(max_length=QUERY_MAX_LENGTH, allow_blank=True, default="")
