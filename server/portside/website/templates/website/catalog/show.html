{% extends "website/player/base.html" %}
{% load humanize tz website %}
{% block title %}{{ show }}{% endblock %}
{% block link_preview %}
  {% with venue_time=show.starts_at|timezone:show.port.time_zone|date:"D, M j \a\t g:i A" status=show.cancelled_at|yesno:"Cancelled: ,," %}
    {% include "website/includes/link_preview.html" with title=show description=status|add:venue_time|add:" in "|add:show.port.city artwork_key=show.artist.artwork_key %}
  {% endwith %}
{% endblock %}
{% block content %}
  {% timezone show.port.time_zone %}
    <header class="hero">
      {% include "website/catalog/hero_artwork.html" with artwork_key=show.artist.artwork_key %}
      <div class="hero-text">
        {% if show.cancelled_at %}
          <p class="chip chip-error">Cancelled</p>
        {% elif show.chat_closes_at < now %}
          <p class="chip">This show has passed</p>
        {% else %}
          <p class="chip">{% icon "ticket" 16 %}Live in {{ show.port.city }}</p>
        {% endif %}
        <h1><bdi>{{ show.artist.name }}</bdi></h1>
        <p>{{ show.starts_at|date:"D, M j" }} · <bdi>{{ show.venue_name }}</bdi></p>
        <div class="cluster">
          <a class="button" href="portside://shows/{{ show.id }}">Open in app</a>
          <a class="button button-outline" href="{% url 'website:artist' show.artist_id %}">Hear their music</a>
        </div>
      </div>
    </header>

    <div class="columns">
      <div class="stack">
        <ul class="list list-divided">
          <li class="list-item">
            {% include "website/catalog/date_badge.html" %}
            <p class="list-item-text">
              <span class="card-title">{{ show.starts_at|date:"l, F j, Y" }}</span>
              <span class="caption">{{ show.starts_at|date:"g:i A" }}, {{ show.port.city }} time{% if show.rescheduled_from %} · Moved from {{ show.rescheduled_from|date:"M j, g:i A" }}{% endif %}</span>
            </p>
          </li>
          <li class="list-item">
            <span class="date-badge">{% icon "map-pin" 24 %}</span>
            <p class="list-item-text">
              <bdi class="card-title">{{ show.venue_name }}</bdi>
              <span class="caption">{{ show.port }}</span>
            </p>
          </li>
        </ul>
        {% if show.description %}
          <h2>About this show</h2>
          <p class="multiline muted" dir="auto">{{ show.description }}</p>
        {% endif %}
      </div>
      <section class="card stack" aria-label="Attendance">
        <dl class="counts">
          <div><dt class="caption">Going</dt><dd class="statistic">{{ show.going_count|intcomma }}</dd></div>
          <div><dt class="caption">Interested</dt><dd class="statistic">{{ show.interested_count|intcomma }}</dd></div>
          <div><dt class="caption">Hot votes</dt><dd class="statistic">{{ show.hot_votes|intcomma }}</dd></div>
        </dl>
        {% if not show.cancelled_at and now < show.chat_closes_at %}
          {% if show.ticket_url %}<a class="button button-tonal" href="{{ show.ticket_url }}" rel="nofollow ugc noopener" target="_blank">Get tickets{% icon "arrow-up-right" 18 %}</a>{% endif %}
          <a class="button button-outline" href="{% url 'show-calendar' show.id %}" download>{% icon "calendar-plus" 18 %}Add to calendar</a>
          <p class="caption text-center">RSVP, vote and join the chat in the app.</p>
        {% endif %}
      </section>
    </div>
  {% endtimezone %}
{% endblock %}
