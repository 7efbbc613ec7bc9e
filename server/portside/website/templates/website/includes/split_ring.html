{# Takes segments, amount_cents and caption. The list beside it is its text equivalent. #}
{% load website %}
<div class="split-ring">
  <svg viewBox="0 0 100 100" aria-hidden="true">
    {% for segment in segments %}
      <circle class="chart-{{ segment.color_number }}" cx="50" cy="50" r="45" pathLength="100" stroke-dasharray="{{ segment.length }} 100" stroke-dashoffset="-{{ segment.offset }}"/>
    {% empty %}
      <circle class="split-ring-track" cx="50" cy="50" r="45"/>
    {% endfor %}
  </svg>
  <p>
    <span class="overline">{% if segments or not amount_cents %}To your artists{% else %}Held for you{% endif %}</span>
    <span class="statistic">{{ amount_cents|format_cents }}</span>
    <span class="caption">{{ caption }}</span>
  </p>
</div>
