{% extends "website/base.html" %}
{% load website %}
{% block title %}Test checkout{% endblock %}
{% block page_class %}page-narrow{% endblock %}
{% block content %}
  <header class="page-header page-header-centered">
    {% include "website/includes/illustration.html" with icon_name="credit-card" %}
    <h1>Test checkout</h1>
    <p class="muted">This page stands in for a payment provider. Nobody is charged.</p>
  </header>
  <form method="post" class="card stack">
    {% csrf_token %}
    <p class="cluster cluster-between">
      <strong>{% if crew_artist %}{{ crew_artist.name }}’s Crew{% else %}Portside paid tier{% endif %}</strong>
      <span class="number">{{ price_cents|format_cents }} a month</span>
    </p>
    <button class="button">Pay {{ price_cents|format_cents }}</button>
    <a class="button button-text" href="{{ cancel_url }}">Cancel</a>
  </form>
{% endblock %}
