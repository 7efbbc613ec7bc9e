{% load website %}
<section class="card stack" aria-labelledby="money-title">
  <h2 id="money-title" class="card-title">Your money in {{ money_card.month|format_month_name }}</h2>
  {% include "website/includes/split_ring.html" with segments=money_card.segments amount_cents=money_card.artist_pool_cents caption="Estimate so far" %}
  {% if money_card.legend_lines %}
    <ul class="list legend">
      {% for line in money_card.legend_lines %}
        <li>
          <span class="legend-marker chart-{{ forloop.counter }}"></span>
          <a class="list-item-title" href="{% url 'website:artist' line.artist_id %}"><bdi>{{ line.artist_name }}</bdi></a>
          <span class="money">{{ line.amount_cents|format_cents }}</span>
        </li>
      {% endfor %}
    </ul>
    {% if money_card.unlisted_artist_count %}
      <p class="caption">The last slice includes {{ money_card.unlisted_artist_count }} more. See them all under My Money in the app.</p>
    {% endif %}
  {% else %}
    <p class="caption text-center">Play an artist and they appear here.</p>
  {% endif %}
</section>
