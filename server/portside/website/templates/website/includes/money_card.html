{% load website %}
<section class="card stack" aria-labelledby="money-title">
  <h2 id="money-title" class="card-title">Your money in {{ ledger.month|format_month_name }}</h2>
  {% include "website/includes/split_ring.html" with segments=ledger_segments amount_cents=ledger.artist_pool_cents caption="Estimate so far" %}
  {% if ledger.lines %}
    <ul class="list legend">
      {% for line in ledger.lines|slice:":5" %}
        <li>
          <span class="legend-marker chart-{{ forloop.counter }}"></span>
          <a class="list-item-title" href="{% url 'website:artist' line.artist.id %}"><bdi>{{ line.artist.name }}</bdi></a>
          <span class="money">{{ line.amount_cents|format_cents }}</span>
        </li>
      {% endfor %}
    </ul>
    {% if ledger.lines|length > 5 %}
      <p class="caption">The last slice includes {{ ledger.lines|length|add:"-5" }} more. See them all under My Money in the app.</p>
    {% endif %}
  {% else %}
    <p class="caption text-center">Play an artist and they appear here.</p>
  {% endif %}
</section>
