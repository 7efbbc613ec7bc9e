{% extends "website/error.html" %}
{% block title %}Something went wrong{% endblock %}
{% block explanation %}
  {% include "website/includes/illustration.html" with icon_name="life-buoy" %}
  <h1>Something went wrong</h1>
  <p class="muted">The fault is ours, and it has been logged. Try again in a moment.</p>
{% endblock %}
