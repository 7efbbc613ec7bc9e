{# Plays the page's track list. #}
{% load website %}
{% if signed_in_user %}
  <button id="play-all" class="button" data-action="playAll">{% icon "play" 18 %}Play</button>
  <button id="shuffle-all" class="icon-button button-outline" data-action="shuffleAll" aria-label="Shuffle">{% icon "shuffle" %}</button>
{% else %}
  <a class="button" href="{% url 'website:sign-in' %}?next={{ request.path }}">{% icon "play" 18 %}Sign in to listen</a>
{% endif %}
