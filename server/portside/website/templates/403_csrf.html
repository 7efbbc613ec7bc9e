{% extends "website/error.html" %}
{% block title %}That form has expired{% endblock %}
{% block explanation %}
  {% include "website/includes/illustration.html" with icon_name="cookie" %}
  <h1>That form has expired</h1>
  <p class="muted">Nothing was changed. Go back, reload the page and try again. Portside needs cookies to be on.</p>
{% endblock %}
