{% extends "website/base.html" %}
{% block page_class %}page-medium{% endblock %}
{% block content %}
  <header class="page-header">
    <p class="overline">{{ operator_name }}</p>
    <h1>{% block heading %}{% endblock %}</h1>
  </header>
  <div class="prose">{% block text %}{% endblock %}</div>
{% endblock %}
