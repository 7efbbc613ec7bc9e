{% load website %}
{% for error in errors %}
  <p class="notice notice-error" role="alert">{% icon "circle-alert" %}{{ error }}</p>
{% endfor %}
{% for field, field_errors in fields %}{{ field.as_field_group }}{% endfor %}
{% for field in hidden_fields %}{{ field }}{% endfor %}
