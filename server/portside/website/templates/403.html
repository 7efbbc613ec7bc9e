{% extends "website/error.html" %}
{% block title %}That isn’t possible{% endblock %}
{% block explanation %}
  {% include "website/includes/illustration.html" with icon_name="lock" %}
  <h1>That isn’t possible</h1>
  <p class="muted">{{ reason_text|default:"Your account can’t open this page." }}</p>
{% endblock %}
