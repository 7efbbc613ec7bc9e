{% extends "website/library/base.html" %}
{% load humanize track_rows %}
{% block title %}Liked tracks{% endblock %}
{% block section %}
  {% if page %}
    <header class="cluster cluster-between">
      <h2>{{ page.paginator.count|intcomma }} liked track{{ page.paginator.count|pluralize }}</h2>
      {% if tracks %}<div class="cluster">{% include "website/player/play_buttons.html" %}</div>{% endif %}
    </header>
    {% track_list tracks %}
    {% if unavailable_count %}
      <p class="caption">{{ unavailable_count }} liked track{{ unavailable_count|pluralize:" isn’t,s aren’t" }} available right now.</p>
    {% endif %}
    {% include "website/includes/pagination.html" %}
  {% else %}
    {% include "website/includes/empty_state.html" with icon_name="heart" title="No liked tracks yet" message="Press the heart on any track, here or in the app, and it appears in both." action_url="/library/search" action_text="Find music" %}
  {% endif %}
{% endblock %}
