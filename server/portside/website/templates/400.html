{% extends "website/error.html" %}
{% block title %}We couldn’t read that request{% endblock %}
{% block explanation %}
  {% include "website/includes/illustration.html" with icon_name="circle-alert" %}
  <h1>We couldn’t read that request</h1>
  <p class="muted">It was too large or incomplete. Go back and try again.</p>
{% endblock %}
