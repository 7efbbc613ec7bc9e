"""Opens every page of every model that the admin registers."""

import pytest
from django.apps import apps
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelect
from django.contrib.auth.models import Group, Permission
from django.db.models import Model
from django.forms import ModelChoiceField
from django.urls import reverse

from portside.achievements.models import Badge

# These tables do not grow with use, so a page may list all of their rows.
BOUNDED_MODELS = {Badge, Group, Permission}
ADDABLE_MODEL_LABELS = {
    "achievements.Challenge",
    "ads.SponsorAd",
    "auth.Group",
    "billing.Payment",
    "billing.Refund",
    "payouts.PayoutDetails",
}


@pytest.fixture(params=admin.site._registry, ids=lambda model: model._meta.label)
def model(request):
    return request.param


def get_admin_path(model, page_name, *args):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{page_name}", args=args)


def find_unbounded_drop_downs(response):
    """Return the names of the form's fields that offer every row of a growing table."""
    admin_form = response.context["adminform"]
    visible_fields = [field.field for fieldset in admin_form for line in fieldset for field in line]
    return [
        field.name
        for field in visible_fields
        # A read-only field is a dict.
        if isinstance(getattr(field, "field", None), ModelChoiceField)
        and field.field.queryset.model not in BOUNDED_MODELS
        and not isinstance(field.field.widget.widget, AutocompleteSelect)
    ]


def find_unbounded_filters(response):
    """Return the titles of the list's filters that offer every row of a growing table."""
    change_list = response.context["cl"]
    return [
        list_filter.title
        for list_filter in change_list.filter_specs
        if isinstance(list_filter, admin.RelatedFieldListFilter)
        and list_filter.field.related_model not in BOUNDED_MODELS
    ]


def test_the_list_has_rows_and_only_bounded_filters(admin_rows, staff_client, model):
    response = staff_client.get(get_admin_path(model, "changelist"))

    assert response.context["cl"].result_list
    assert find_unbounded_filters(response) == []


def test_the_search_accepts_any_text(staff_client, model):
    path = get_admin_path(model, "changelist")

    responses = [staff_client.get(path, {"q": text}) for text in ["Søvn", "1", "9" * 30, "%'\""]]

    assert {response.status_code for response in responses} == {200}


def test_the_change_page_has_no_unbounded_drop_down(admin_rows, staff_client, model):
    response = staff_client.get(get_admin_path(model, "change", model.objects.first().pk))

    assert response.status_code == 200
    assert find_unbounded_drop_downs(response) == []


def test_only_the_listed_models_have_an_add_page(staff_client, model):
    response = staff_client.get(get_admin_path(model, "add"))

    assert response.status_code == (200 if model._meta.label in ADDABLE_MODEL_LABELS else 403)


@pytest.mark.parametrize("label", sorted(ADDABLE_MODEL_LABELS))
def test_the_add_page_has_no_unbounded_drop_down(staff_client, label):
    response = staff_client.get(get_admin_path(apps.get_model(label), "add"))

    assert find_unbounded_drop_downs(response) == []


def test_the_login_page_has_the_products_name(client):
    assert "Portside admin" in client.get("/admin/login/").text


def test_rows_have_a_descriptive_name(model):
    assert model.__str__ is not Model.__str__
