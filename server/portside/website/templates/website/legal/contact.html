{% extends "website/legal/base.html" %}
{% load website %}
{% block title %}Contact{% endblock %}
{% block heading %}Contact{% endblock %}
{% block text %}
  <div class="card list-item">
    <span class="list-item-icon">{% icon "mail" %}</span>
    <p class="list-item-text">
      <span class="caption">Questions, payments and privacy</span>
      <a class="card-title" href="mailto:{{ support_email }}">{{ support_email }}</a>
    </p>
  </div>
  <h2>Report a track or a post</h2>
  <p>Choose Report in its menu, which sends it straight to our moderators. For a copyright claim, email us the link and tell us who holds the rights.</p>
  <h2>Appeal a decision</h2>
  <p>Write from your account’s email address and name the track or post.</p>
  {% if operator_address %}
    <h2>By post</h2>
    <p>{{ operator_name }}<br>{{ operator_address|linebreaksbr }}</p>
  {% endif %}
{% endblock %}
