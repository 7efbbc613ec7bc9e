{# Pages that share the player. Moving between them replaces <main> only, so playback goes on. #}
{% extends "website/base.html" %}
{% load static %}
{% block head %}
  <link rel="stylesheet" href="{% static 'website/css/catalog.css' %}">
  <link rel="stylesheet" href="{% static 'website/css/tracks.css' %}">
  {% if signed_in_user %}
    <link rel="stylesheet" href="{% static 'website/css/player.css' %}">
    <script src="{% static 'website/js/library/earlyPress.js' %}"></script>
    <script type="module" src="{% static 'website/js/library/main.js' %}"></script>
  {% endif %}
  {% block link_preview %}{% endblock %}
{% endblock %}
{% block sign_in_url %}{{ block.super }}?next={{ request.path }}{% endblock %}
{% block overlays %}
  {% if signed_in_user %}
    {% include "website/player/bar.html" %}
    {% include "website/player/dialogs.html" %}
    {% include "website/player/ad_gate.html" %}
  {% endif %}
{% endblock %}
