{% load website %}
<section class="card stack">
  {% if signed_in_user.id == artist.user_id %}
    <h2>This is your Crew</h2>
    <p class="muted">You’re always a member. Set its price in the studio.</p>
    <a class="button" href="/studio">Open the studio</a>
  {% else %}
    {% if subscription or badge_membership %}
      <header class="cluster cluster-between">
        <h2>You’re in the Crew</h2>
        {% if subscription %}
          <p class="chip {% if subscription.will_renew %}chip-success{% endif %}">{% include "website/includes/renewal_text.html" %}</p>
        {% else %}
          <p class="chip">{% icon "award" 16 %}Free as a top listener</p>
        {% endif %}
      </header>
    {% elif crew.is_enabled %}
      <h2>Become a member</h2>
    {% else %}
      <h2>This Crew isn’t taking members</h2>
      <p class="muted">You can still support the artist by playing their music.</p>
    {% endif %}

    {% if crew.is_enabled or subscription or badge_membership %}
      <ul class="list check-list">
        <li>{% icon "check" %}New tracks before anyone else</li>
        <li>{% icon "check" %}The members’ board in the app, where the artist posts</li>
        <li>{% icon "check" %}{{ share_percent }}% of the fee goes to this artist alone</li>
      </ul>
    {% endif %}

    {% if subscription or badge_membership %}
      <div class="cluster cluster-between crew-actions">
        <a class="button button-tonal" href="portside://crews/{{ artist.id }}">{% icon "messages-square" 18 %}Open the board in the app</a>
        {% if subscription.will_renew %}{% include "website/includes/cancel_crew_form.html" with action_text="Cancel membership" %}{% endif %}
      </div>
    {% endif %}

    {% if crew.is_enabled and not subscription.will_renew %}
      <p><span class="statistic">{{ crew.price_cents|format_cents }}</span> <span class="muted">a month{% if subscription or badge_membership %} keeps you in afterwards{% endif %}. Cancel any time.</span></p>
      {% if signed_in_user.display_name %}
        {% url "website:join-crew" artist.id as action_url %}
        {% include "website/includes/checkout_form.html" with action_text="Join the Crew" %}
      {% elif signed_in_user %}
        <a class="button" href="{% url 'website:choose-name' %}?next={{ request.path }}">Choose a name to join</a>
      {% else %}
        <a class="button" href="{% url 'website:sign-in' %}?next={{ request.path }}">Sign in to join</a>
      {% endif %}
    {% endif %}
  {% endif %}
</section>
