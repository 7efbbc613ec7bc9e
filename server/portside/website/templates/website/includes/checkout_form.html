{# Takes action_url and action_text. Without a gateway it shows how to pay instead. #}
{% load website %}
{% if has_payment_gateway %}
  {% if request.GET.checkout and not subscription.will_renew %}
    <p class="notice" role="status">{% icon "clock" %}<span>We haven’t received a payment yet. If you’ve just paid, <a href="{{ request.get_full_path }}">check again</a> in a moment.</span></p>
  {% endif %}
  <form method="post" action="{{ action_url }}" class="stack">
    {% csrf_token %}
    <button class="button">{{ action_text }}</button>
  </form>
{% else %}
  <p class="notice">{% icon "info" %}<span><strong>How to pay.</strong> {{ payment_instructions|urlize|linebreaksbr }}</span></p>
{% endif %}
