{% extends "admin/index.html" %}
{% load humanize %}

{% block content %}
  {% if alerts %}
    <section class="alerts" aria-labelledby="alerts-title">
      <h2 id="alerts-title">Needs attention</h2>
      <ul>
        {% for alert, url in alerts %}
          <li><a href="{{ url }}"><strong>{{ alert.row_count|intcomma }}</strong> {{ alert.text }}</a></li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
  {{ block.super }}
{% endblock %}
