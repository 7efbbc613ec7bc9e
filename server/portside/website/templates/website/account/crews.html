{% load website %}
<section class="stack stack-tight">
  <h2>Crews</h2>
  {% if crew_subscriptions or badge_memberships %}
    <ul class="list list-divided">
      {% for subscription in crew_subscriptions %}
        <li class="list-item">
          {% artwork subscription.crew_artist.artwork_key is_round=True %}
          <div class="list-item-text">
            <a class="list-item-title" href="/crews/{{ subscription.crew_artist_id }}"><bdi>{{ subscription.crew_artist.name }}</bdi></a>
            <span class="caption">{% include "website/includes/renewal_text.html" %}</span>
          </div>
          {% if subscription.will_renew %}{% include "website/includes/cancel_crew_form.html" with action_text="Cancel" %}{% endif %}
        </li>
      {% endfor %}
      {% for membership in badge_memberships %}
        <li class="list-item">
          {% artwork membership.artist.artwork_key is_round=True %}
          <div class="list-item-text">
            <a class="list-item-title" href="/crews/{{ membership.artist_id }}"><bdi>{{ membership.artist.name }}</bdi></a>
            <span class="caption">Free while you’re a top listener</span>
          </div>
          <span class="chip">{% icon "award" 16 %}Top 1%</span>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    <p class="list-item">
      <span class="list-item-icon">{% icon "users-round" %}</span>
      <span class="muted">You’re not in a Crew yet. <a href="{% url 'website:search' %}">Find an artist</a> and join from their page for early tracks and their board.</span>
    </p>
  {% endif %}
</section>
