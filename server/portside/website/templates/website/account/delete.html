{% extends "website/base.html" %}
{% load website %}
{% block title %}Delete account{% endblock %}
{% block page_class %}page-medium{% endblock %}
{% block content %}
  <header class="page-header">
    <p class="overline">Account</p>
    <h1>Delete your account?</h1>
    <p class="muted">This deletes <strong>{{ signed_in_user.email }}</strong> at once and can’t be undone. You can <a href="{% url 'website:export' %}" download>download your data</a> first.</p>
  </header>
  <ul class="list list-divided">
    <li class="list-item"><span class="list-item-icon">{% icon "trash-2" %}</span>Your profile, library, badges, posts and messages are removed.</li>
    <li class="list-item"><span class="list-item-icon">{% icon "credit-card" %}</span>Your subscription and Crews end, with no more charges, and every device is signed out.</li>
    {% if artist %}
      <li class="list-item"><span class="list-item-icon">{% icon "mic-vocal" %}</span><span>The music, shows and Crew of <bdi>{{ artist.name }}</bdi> are removed. We still transfer what you’ve earned, so check your payout details in the <a href="/studio">studio</a> first.</span></li>
    {% endif %}
    <li class="list-item"><span class="list-item-icon">{% icon "hand-coins" %}</span>Your artists still get this month’s money. The plays stay without your name.</li>
  </ul>
  <form method="post" class="card stack">
    {% csrf_token %}
    {{ form }}
    <div class="dialog-actions">
      <a class="button button-outline" href="{% url 'website:account' %}">Keep my account</a>
      <button class="button button-danger">Delete my account</button>
    </div>
  </form>
{% endblock %}
