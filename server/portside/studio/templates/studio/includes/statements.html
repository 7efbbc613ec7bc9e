{% load humanize website %}
<section class="stack">
  <div class="cluster cluster-between">
    <h2>Statements</h2>
    {% if statements %}<a class="button button-outline button-small" href="{% url 'studio:statements' %}">{% icon "download" 16 %}All as CSV</a>{% endif %}
  </div>
  {% if statements %}
    <ul class="list list-divided">
      {% for statement in statements %}
        <li class="list-item">
          <span class="list-item-text">
            <span class="list-item-title">{{ statement.month|format_month_name }}</span>
            <span class="caption">{{ statement.streaming_cents|format_cents }} from {{ statement.listener_count|intcomma }} listener{{ statement.listener_count|pluralize }}{% if statement.crew_cents %} · {{ statement.crew_cents|format_cents }} from your Crew{% endif %}</span>
          </span>
          <strong class="money">{{ statement.total_cents|format_cents }}</strong>
          <a class="icon-button" href="{% url 'studio:statements' %}?month={{ statement.month }}" aria-label="Download {{ statement.month|format_month_name }} as CSV">{% icon "download" 18 %}</a>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    <p class="muted">Each month closes on the 4th of the next. Your first statement arrives then.</p>
  {% endif %}
</section>
