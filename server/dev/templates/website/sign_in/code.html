{% extends "website/sign_in/code.html" %}
{% block content %}
  {{ block.super }}
  <p class="caption text-center">Development sends no mail. The code is in the <a href="/dev/mail?to={{ email|urlencode }}" target="_blank">dev inbox</a>.</p>
{% endblock %}
