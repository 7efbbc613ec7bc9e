{% extends "website/sign_in/base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <header class="page-header page-header-centered">
    {% include "website/includes/illustration.html" with icon_name="anchor" %}
    <h1>Sign in or join</h1>
    <p class="muted">We’ll email you a code. There’s no password to remember.</p>
  </header>
  <form method="post" class="card stack">
    {% csrf_token %}
    {{ form }}
    <button class="button">Email me a code</button>
    <p class="caption text-center">By continuing you accept the <a href="/terms">terms</a> and the <a href="/privacy">privacy policy</a>.</p>
  </form>
{% endblock %}
