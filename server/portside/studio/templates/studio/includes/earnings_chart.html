{% load website %}
<section class="stack">
  <h2>By month</h2>
  {% if bars %}
    <div class="card table-container" tabindex="0" role="region" aria-label="Earnings by month">
      <ol class="list bar-chart">
        {% for bar in bars %}
          <li{% if bar.is_estimate %} class="bar-estimate"{% endif %}>
            <span class="caption">{{ bar.month_start|date:"M" }}{% if bar.is_estimate %}, so far{% endif %}</span>
            <span class="number">{{ bar.total_cents|format_cents }}</span>
            <svg aria-hidden="true"><rect class="bar-track" width="100%" height="100%" rx="8"/><rect width="100%" height="{{ bar.percent }}%" rx="8"/></svg>
          </li>
        {% endfor %}
      </ol>
    </div>
  {% else %}
    <div class="card">{% include "website/includes/empty_state.html" with icon_name="chart-column" title="Nothing earned yet" message="You earn as soon as someone plays a track for 30 seconds." %}</div>
  {% endif %}
</section>
