{% extends "studio/base.html" %}
{% load website %}
{% block title %}Start your studio{% endblock %}

{% block studio_content %}
  <div class="studio-intro">
    <header class="stack">
      <p class="overline">Studio</p>
      <h1>Get paid by the people who play you.</h1>
      <ul class="list check-list">
        <li>{% icon "hand-coins" %}<span>{{ share_percent }}% of each listener’s money goes to the artists they played, from the first cent.</span></li>
        <li>{% icon "anchor" %}<span>Listeners in your home port see you first, and so does every city you tour.</span></li>
        <li>{% icon "users" %}<span>Open a Crew to share early tracks and a message board with your closest fans.</span></li>
      </ul>
    </header>
    <form class="card stack" method="post" enctype="multipart/form-data">
      {% csrf_token %}
      <h2>Your artist profile</h2>
      {{ form }}
      <button class="button">Create my profile</button>
    </form>
  </div>
  {% include "studio/includes/port_suggestions.html" %}
{% endblock %}
