from django.db import models


class Port(models.Model):
    """A city. The primary key is its GeoNames ID."""

    city = models.CharField(max_length=200)
    region = models.CharField(max_length=200, blank=True)
    country = models.CharField(max_length=100)
    lat = models.FloatField()
    lng = models.FloatField()
    time_zone = models.CharField(max_length=64)
    population = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["lat", "lng"])]

    def __str__(self) -> str:
        is_region_distinct = self.region not in ("", self.city)
        return f"{self.city}, {self.region if is_region_distinct else self.country}"
