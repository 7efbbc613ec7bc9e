{% extends "studio/base.html" %}
{% load humanize website %}
{% block title %}Earnings{% endblock %}
{% block earnings_tab %}aria-current="page"{% endblock %}

{% block studio_content %}
  <h1>Earnings</h1>
  {% if payout_details.needs_review %}
    <p class="notice notice-error">{% icon "circle-alert" %}<span>Your last transfer failed. Save your payout details again and we’ll send it once more.</span></p>
  {% endif %}
  {% if has_blocked_transfer %}
    <p class="notice notice-error">{% icon "circle-alert" %}<span>We can’t send your money without a bank account. <a href="{% url 'studio:payout-details' %}">Add your payout details</a> and it goes out with the next transfers.</span></p>
  {% endif %}
  <div class="grid">
    <p class="card card-money stack stack-tight">
      <span class="overline">This month so far</span>
      <span class="statistic money">{{ estimate.total_cents|default:0|format_cents }}</span>
      <span class="caption">From {{ estimate.listener_count|default:0|intcomma }} listener{{ estimate.listener_count|default:0|pluralize }}. An estimate, updated every 15 minutes.</span>
    </p>
    <p class="card stack stack-tight">
      <span class="overline">Balance</span>
      <span class="statistic">{{ balance_cents|format_cents }}</span>
      <span class="caption">We send a transfer once it reaches {{ minimum_transfer_cents|format_cents }}.</span>
    </p>
    <p class="card stack stack-tight">
      <span class="overline">Paid to</span>
      {% if payout_details %}
        <span class="statistic">Ends in {{ payout_details.account_number|slice:"-4:" }}</span>
        <a href="{% url 'studio:payout-details' %}">Change payout details</a>
      {% else %}
        <span class="statistic">No account</span>
        <a href="{% url 'studio:payout-details' %}">Add payout details</a>
      {% endif %}
    </p>
  </div>

  <div class="columns">
    <div class="stack stack-loose">
      {% include "studio/includes/earnings_chart.html" %}
      {% include "studio/includes/statements.html" %}
    </div>
    <div class="stack stack-loose">
      <section class="stack">
        <h2>Where to tour</h2>
        <ul class="list stack">
          {% for audience in audiences %}
            <li class="stack stack-tight">
              <span class="cluster cluster-between"><span>{{ audience.port }}</span><span class="caption number">{{ audience.listener_count|intcomma }} listeners</span></span>
              <progress aria-hidden="true" value="{{ audience.listener_count }}" max="{{ audiences.0.listener_count }}"></progress>
            </li>
          {% empty %}
            <li class="muted">No ports yet.</li>
          {% endfor %}
        </ul>
        <p class="caption">Listeners by port, this month and last. A port appears once a few people there play you, so nobody can be identified.</p>
      </section>
      <section class="stack{% if transfers %} stack-tight{% endif %}">
        <h2>Transfers</h2>
        <ul class="list list-divided">
          {% for transfer in transfers %}
            <li class="list-item">
              <span class="list-item-text"><span class="list-item-title number">{{ transfer.amount_cents|format_cents }}</span><span class="caption">{{ transfer.created_at|date:"M j, Y" }} · {{ transfer.reference }}</span></span>
              <span class="chip {% if transfer.status == 'paid' %}chip-success{% elif transfer.status == 'failed' %}chip-error{% endif %}">{{ transfer.get_status_display }}</span>
            </li>
          {% empty %}
            <li class="muted">No transfers yet.</li>
          {% endfor %}
        </ul>
      </section>
    </div>
  </div>
{% endblock %}
