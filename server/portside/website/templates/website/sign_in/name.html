{% extends "website/sign_in/base.html" %}
{% block title %}Choose a name{% endblock %}
{% block content %}
  <header class="page-header page-header-centered">
    {% include "website/includes/illustration.html" with icon_name="user-round" %}
    <h1>What should we call you?</h1>
    <p class="muted">You can change it whenever you like.</p>
  </header>
  <form method="post" class="card stack">
    {% csrf_token %}
    {{ form }}
    <button class="button">Save name</button>
  </form>
{% endblock %}
