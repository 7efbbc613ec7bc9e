{% extends "website/base.html" %}
{% load humanize static tz website %}
{% block title %}{{ artist.name }}’s Crew{% endblock %}
{% block head %}
  <link rel="stylesheet" href="{% static 'website/css/catalog.css' %}">
  {% include "website/includes/link_preview.html" with title=artist.name|add:"’s Crew" description="Early tracks and a members’ board, on Portside." artwork_key=artist.artwork_key %}
{% endblock %}
{% block sign_in_url %}{{ block.super }}?next={{ request.path }}{% endblock %}
{% block page_class %}page-medium{% endblock %}
{% block content %}
  {% timezone time_zone %}
    <header class="hero hero-compact">
      {% include "website/catalog/hero_artwork.html" with artwork_key=artist.artwork_key is_round=True %}
      <div class="hero-text">
        <h1><bdi>{{ artist.name }}</bdi>’s Crew</h1>
        <p>{{ member_count|intcomma }} member{{ member_count|pluralize }} · <a href="{% url 'website:artist' artist.id %}">Artist page</a></p>
      </div>
    </header>
    {% include "website/catalog/crew_membership.html" %}
    {% if early_tracks %}
      <section class="stack stack-tight">
        <h2>Early for the Crew now</h2>
        <ul class="list">
          {% for track in early_tracks %}
            <li class="list-item">
              {% artwork track.album.artwork_key %}
              <div class="list-item-text">
                <a class="list-item-title" href="{% url 'website:album' track.album_id %}"><bdi>{{ track.title }}</bdi></a>
                <span class="caption">Members only until {{ track.early_crew_until|date:"M j" }}</span>
              </div>
            </li>
          {% endfor %}
        </ul>
      </section>
    {% endif %}
  {% endtimezone %}
{% endblock %}
