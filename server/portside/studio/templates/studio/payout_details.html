{% extends "studio/base.html" %}
{% block title %}Payout details{% endblock %}
{% block earnings_tab %}aria-current="true"{% endblock %}

{% block studio_content %}
  <header class="page-header">
    <h1>Payout details</h1>
    <p class="muted">The bank account that your transfers go to.</p>
  </header>
  <div class="columns">
    <form class="card stack" method="post">
      {% csrf_token %}
      {{ form }}
      <div class="cluster">
        <button class="button">Save details</button>
        <a class="button button-text" href="{% url 'studio:earnings' %}">Cancel</a>
      </div>
    </form>
  </div>
{% endblock %}
