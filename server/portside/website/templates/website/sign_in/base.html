{% extends "website/base.html" %}
{% block page_class %}page-narrow{% endblock %}
{% block sign_in_url %}{% url "website:sign-in" %}{% querystring %}{% endblock %}
