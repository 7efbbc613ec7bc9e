{% extends "website/library/base.html" %}
{% load humanize %}
{% block title %}Liked tracks{% endblock %}
{% block section %}
  {% if tracks %}
    <header class="cluster cluster-between">
      <h2>{{ page.paginator.count|intcomma }} liked track{{ page.paginator.count|pluralize }}</h2>
      <div class="cluster">{% include "website/player/play_buttons.html" %}</div>
    </header>
    {% include "website/player/track_list.html" %}
    {% include "website/includes/pagination.html" %}
  {% else %}
    {% include "website/includes/empty_state.html" with icon_name="heart" title="No liked tracks yet" message="Press the heart on any track, here or in the app, and it appears in both." action_url="/library/search" action_text="Find music" %}
  {% endif %}
{% endblock %}
