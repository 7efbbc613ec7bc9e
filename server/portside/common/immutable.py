from typing import Any, NoReturn

from django.db import models


class ImmutableRowError(Exception):
    pass


class ImmutableModel(models.Model):
    """A money row that save() inserts once and that delete() refuses.

    Services change the few bookkeeping columns of such a row with QuerySet.update().
    """

    class Meta:
        abstract = True

    def save(self, *args: Any, **kwargs: Any) -> None:
        if not self._state.adding:
            raise ImmutableRowError(f"{self._meta.label} {self.pk} cannot be updated.")
        super().save(*args, **kwargs)

    def delete(self, *args: Any, **kwargs: Any) -> NoReturn:
        raise ImmutableRowError(f"{self._meta.label} {self.pk} cannot be deleted.")
