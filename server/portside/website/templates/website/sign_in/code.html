{% extends "website/sign_in/base.html" %}
{% block title %}Enter your code{% endblock %}
{% block content %}
  <header class="page-header page-header-centered">
    {% include "website/includes/illustration.html" with icon_name="mail" %}
    <h1>Check your email</h1>
    <p class="muted">We sent a code to <strong>{{ email }}</strong>. It works for {{ lifetime_minutes }} minutes.</p>
  </header>
  <form method="post" class="card stack">
    {% csrf_token %}
    {{ form }}
    <button class="button">Continue</button>
  </form>
  <form method="post" action="{% url 'website:resend-code' %}{% querystring %}" class="cluster cluster-center">
    {% csrf_token %}
    <button class="button button-text">Send a new code</button>
    <a class="button button-text" href="{% url 'website:sign-in' %}{% querystring %}">Change email</a>
  </form>
{% endblock %}
