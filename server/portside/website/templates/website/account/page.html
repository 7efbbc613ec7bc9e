{% extends "website/base.html" %}
{% load tz website %}
{% block title %}Account{% endblock %}
{% block content %}
  <header class="cluster cluster-between">
    <div class="page-header">
      <p class="overline">Account</p>
      <h1><bdi>{{ signed_in_user.display_name }}</bdi></h1>
      <p class="muted">{{ signed_in_user.email }}{% if signed_in_user.port %} · {{ signed_in_user.port }}{% endif %}</p>
    </div>
    <form method="post" action="{% url 'website:sign-out' %}" class="cluster">
      {% csrf_token %}
      <a class="button button-outline button-small" href="{% url 'website:choose-name' %}?next=/account">{% icon "pencil" 16 %}Edit name</a>
      <button class="button button-outline button-small">{% icon "log-out" 16 %}Sign out</button>
    </form>
  </header>

  {% timezone time_zone %}
    <div class="columns">
      <div class="stack stack-loose">
        {% include "website/account/tier.html" %}
        {% include "website/account/crews.html" %}
        {% include "website/account/payments.html" %}
        {% include "website/account/devices.html" %}
      </div>
      <div class="stack">
        {% include "website/includes/money_card.html" %}
        <section class="card stack">
          <h2 class="card-title">Your data</h2>
          <p class="caption">One JSON file with your profile, plays, library, payments and posts.</p>
          <a class="button button-outline" href="{% url 'website:export' %}" download>{% icon "download" 18 %}Download my data</a>
          <a class="button button-text button-danger" href="{% url 'website:delete-account' %}">Delete account</a>
        </section>
      </div>
    </div>
  {% endtimezone %}
{% endblock %}
