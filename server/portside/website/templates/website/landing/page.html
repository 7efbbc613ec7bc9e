{% extends "website/base.html" %}
{% load static website %}
{% block title %}Your money goes to the artists you play{% endblock %}
{% block head %}
  {% include "website/includes/link_preview.html" with title="Portside" description="Human-made music, local scenes and live shows. Your money goes only to the artists you play." %}
  <link rel="stylesheet" href="{% static 'website/css/landing.css' %}">
  <script type="module" src="{% static 'website/js/landing.js' %}"></script>
{% endblock %}
{% block page_class %}landing{% endblock %}
{% block content %}
  <section class="landing-hero">
    <div class="landing-introduction">
      <p class="chip chip-success">{% icon "badge-check" 16 %}Human-made music only</p>
      <h1>Your money goes to the artists <em>you play.</em></h1>
      <p class="landing-lead">No shared pool. Portside gives {{ share_percent }}% of what you pay to the artists you listened to that month, and shows you every cent.</p>
      <p class="cluster">
        <a class="button" href="/library">{% icon "play" 18 %}{% if signed_in_user %}Open your library{% else %}Start listening{% endif %}</a>
        <a class="button button-outline" href="/studio">I make music</a>
      </p>
    </div>
    {% include "website/landing/split_example.html" %}
  </section>

  <section class="landing-section">
    <header class="page-header">
      <p class="overline">How the split works</p>
      <h2>Three rules decide where it goes</h2>
    </header>
    <ol class="list grid landing-steps">
      <li>
        <p class="statistic">{{ share_percent }}%</p>
        <h3>is set aside from your money</h3>
        <p class="muted">That’s {{ example.totals.artist_pool_cents|format_cents }} of a {{ example.totals.revenue_cents|format_cents }} month. On the free tier it comes from the ads you choose to watch.</p>
      </li>
      <li>
        <p class="statistic">30 s</p>
        <h3>makes a play count</h3>
        <p class="muted">From then on every second counts, offline too. Each artist’s share is their part of your listening time.</p>
      </li>
      <li>
        <p class="statistic">$0</p>
        <h3>goes to artists you didn’t play</h3>
        <p class="muted">Play nothing for a month and your money waits for the next one. It never joins anyone else’s.</p>
      </li>
    </ol>
  </section>

  {% include "website/landing/scene.html" %}

  {% if new_albums %}
    <section class="landing-section">
      <header class="page-header">
        <p class="overline">Just added</p>
        <h2>New on Portside</h2>
      </header>
      {% include "website/includes/album_grid.html" with albums=new_albums %}
    </section>
  {% endif %}

  {% include "website/landing/plans.html" %}
{% endblock %}
