{% load static website %}
<form id="split-example" class="card split-example" aria-labelledby="split-example-title">
  <header class="stack stack-tight">
    <h2 id="split-example-title" class="card-title">Try an example month</h2>
    <p class="caption">Change the listening time and watch the money follow.</p>
  </header>
  <div id="example-ring" data-live>
    {% with price=example.totals.revenue_cents|format_cents %}
      {% include "website/includes/split_ring.html" with segments=example.segments amount_cents=example.totals.artist_pool_cents caption="of your "|add:price %}
    {% endwith %}
  </div>
  <ul class="list">
    {% for line in example.lines %}
      <li class="list-item">
        <span class="artwork artwork-small artwork-round"><img src="{% static 'website/images/covers/'|add:line.key|add:'.svg' %}" alt=""></span>
        <div class="list-item-text">
          <label class="list-item-title" for="minutes-{{ line.key }}">{{ line.label }}<span class="visually-hidden">, minutes played</span></label>
          <input id="minutes-{{ line.key }}" class="chart-{{ forloop.counter }}" type="range" name="{{ line.key }}" value="{{ line.minutes }}" max="{{ example.max_minutes }}" step="10" aria-describedby="amount-{{ line.key }}">
        </div>
        <output id="amount-{{ line.key }}" for="minutes-{{ line.key }}" data-live>
          <strong class="number">{{ line.amount_cents|format_cents }}</strong>
          <span class="caption number">{{ line.seconds|format_listening_time }}</span>
        </output>
      </li>
    {% endfor %}
  </ul>
  <p id="example-error" class="field-error" role="alert" hidden>We couldn’t update the example. Check your connection.</p>
  <noscript><button class="button button-tonal">Update the split</button></noscript>
</form>
