{% extends "studio/base.html" %}
{% load humanize website %}
{% block title %}Crew{% endblock %}
{% block crew_tab %}aria-current="page"{% endblock %}

{% block studio_content %}
  <header class="page-header">
    <h1>Crew</h1>
    <p class="muted">Your fan club. Members hear early tracks and share a message board with you in the app.</p>
  </header>
  <div class="columns">
    <div class="stack">
      {% if crew %}
        <div class="grid">
          <p class="card stack stack-tight"><span class="overline">Members</span><span class="statistic">{{ member_count|intcomma }}</span><span class="caption">Your top 1% of listeners join free.</span></p>
          <p class="card card-money stack stack-tight"><span class="overline">You get</span><span class="statistic money">{{ share_cents|format_cents }}</span><span class="caption">a month from each paying member</span></p>
        </div>
        {% if not hides_purchase_links %}<p><a href="{% url 'website:crew' artist.id %}">View the page where fans join</a></p>{% endif %}
      {% else %}
        <div class="card">{% include "website/includes/empty_state.html" with icon_name="users" title="No Crew yet" message="Choose a price to open yours. You can change it or close the Crew at any time." %}</div>
      {% endif %}
    </div>
    <div class="stack">
      <form class="card stack" method="post">
        {% csrf_token %}
        <div class="cluster cluster-between">
          <h2>Price</h2>
          {% if crew %}<span class="chip {{ crew.is_enabled|yesno:'chip-success,chip-neutral' }}">{{ crew.is_enabled|yesno:"Open,Closed" }}</span>{% endif %}
        </div>
        {{ form }}
        <p class="caption">{{ share_percent }}% of every fee goes to you.</p>
        <button class="button">{% if crew.is_enabled %}Save price{% else %}Open my Crew{% endif %}</button>
      </form>
      {% if crew.is_enabled %}
        <form method="post" action="{% url 'studio:disable-crew' %}" data-confirm-title="Close your Crew?" data-confirm-message="Nobody new can join, and every membership stops renewing." data-confirm-action="Close the Crew">
          {% csrf_token %}
          <button class="button button-outline button-danger">Close Crew</button>
        </form>
      {% endif %}
    </div>
  </div>
{% endblock %}
