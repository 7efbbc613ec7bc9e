from django.forms.renderers import DjangoTemplates


class FormRenderer(DjangoTemplates):
    """Renders {{ form }} and {{ form.name.as_field_group }} in the website's style."""

    form_template_name = "website/forms/form.html"
    field_template_name = "website/forms/field.html"
