{# Takes subscription and action_text. #}
<form method="post" action="{% url 'website:cancel-crew' subscription.crew_artist_id %}" data-confirm-title="Leave {{ subscription.crew_artist.name }}’s Crew?" data-confirm-message="You stay a member until {{ subscription.paid_through|date:'M j, Y' }} and won’t be charged again." data-confirm-action="Stop renewing">
  {% csrf_token %}
  <button class="button button-outline button-small">{{ action_text }}<span class="visually-hidden"> in {{ subscription.crew_artist.name }}’s Crew</span></button>
</form>
