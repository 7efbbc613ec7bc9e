{% extends "admin/base_site.html" %}
{% load static %}

{# The website's tokens follow the system's colour scheme, so Django's own themes are left out. #}
{% block dark-mode-vars %}{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'website/images/favicon.svg' %}">
  <link rel="stylesheet" href="{% static 'website/css/tokens.css' %}">
  <link rel="stylesheet" href="{% static 'staff/admin.css' %}">
  <script type="module" src="{% static 'staff/widgetLabels.js' %}"></script>
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'website/images/favicon.svg' %}" alt="" width="32" height="32">
      {{ site_header }}
    </a>
  </div>
{% endblock %}
