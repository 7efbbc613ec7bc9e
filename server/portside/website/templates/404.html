{% extends "website/error.html" %}
{% block title %}Nothing here{% endblock %}
{% block explanation %}
  {% include "website/includes/illustration.html" with icon_name="compass" %}
  <h1>Nothing here</h1>
  <p class="muted">{{ reason_text|default:"We can’t find that page." }} It may have been removed, or the link may be mistyped.</p>
{% endblock %}
