{% extends "website/player/base.html" %}
{% load website %}
{% block content %}
  <div class="columns">
    <div class="stack library">
      <header class="library-header">
        <h1>Library</h1>
        <form id="search-form" class="search-field" role="search" action="{% url 'website:search' %}">
          {% icon "search" %}
          <input id="search-input" type="search" name="q" value="{{ query }}" maxlength="{{ query_max_length }}" placeholder="Artists, albums, tracks" aria-label="Search" autocomplete="off">
        </form>
      </header>
      <div id="library-section" class="stack library" data-live>
        <nav class="tabs" aria-label="Library">
          <a id="tab-likes" href="{% url 'website:library' %}"{% if section_name == "likes" %} aria-current="page"{% endif %}>Liked</a>
          <a id="tab-playlists" href="{% url 'website:playlists' %}"{% if "playlist" in section_name %} aria-current="page"{% endif %}>Playlists</a>
          <a id="tab-downloads" href="{% url 'website:downloads' %}"{% if section_name == "downloads" %} aria-current="page"{% endif %}>Downloads</a>
        </nav>
        {% block section %}{% endblock %}
      </div>
    </div>
    <div id="library-aside" class="stack" data-live>
      {% if signed_in_user.tier == "free" %}
        <section class="card card-accent stack">
          <h2 class="card-title">Free listening</h2>
          <p><span class="statistic" data-free-minutes>{{ free_minutes_left }}</span> <span class="muted">min left</span></p>
          <div class="dialog-actions">
            <button id="add-minutes" class="button button-small" data-action="addMinutes">Add {{ reward_minutes }} minutes</button>
            <a class="button button-outline button-small" href="{% url 'website:account' %}">Go unlimited</a>
          </div>
        </section>
      {% endif %}
      {% include "website/includes/money_card.html" %}
    </div>
  </div>
{% endblock %}
