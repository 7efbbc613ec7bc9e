{# Takes status_url, subject, and the flags can_take_down, can_restore and can_delete. #}
<div class="cluster">
  {% if can_restore %}
    <form method="post" action="{{ status_url }}">
      {% csrf_token %}
      <button class="button button-outline" name="action" value="restore">Restore {{ subject }}</button>
    </form>
  {% endif %}
  {% if can_take_down %}
    <form method="post" action="{{ status_url }}" data-confirm-title="Take this {{ subject }} down?" data-confirm-message="Listeners can’t play it until you restore it. What it earned stays yours." data-confirm-action="Take down">
      {% csrf_token %}
      <button class="button button-outline button-danger" name="action" value="takeDown">Take {{ subject }} down</button>
    </form>
  {% endif %}
  {% if can_delete %}
    <form method="post" action="{{ status_url }}" data-confirm-title="Delete this {{ subject }}?" data-confirm-message="Its audio is deleted too. This can’t be undone." data-confirm-action="Delete">
      {% csrf_token %}
      <button class="button button-outline button-danger" name="action" value="delete">Delete {{ subject }}</button>
    </form>
  {% endif %}
</div>
