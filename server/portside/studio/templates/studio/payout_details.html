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
    <aside class="card card-accent stack">
      {% if details %}
        <h2>Ends in {{ details.account_number|slice:"-4:" }}</h2>
        <p>That’s the account we pay now. We never show the whole number, so type it again to make a change.</p>
      {% else %}
        <h2>When you’re paid</h2>
        <p>Each month closes on the 4th of the next. We send your balance once it reaches {{ minimum_transfer_cents|format_cents }}.</p>
      {% endif %}
    </aside>
  </div>
{% endblock %}
