{% load website %}
<section class="card stack">
  {% if signed_in_user.tier == "paid" %}
    {% if request.GET.checkout and subscription.will_renew %}
      <p class="notice notice-success" role="status">{% icon "circle-check" %}Thank you. The paid tier is on, here and in the app.</p>
    {% endif %}
    <header class="cluster cluster-between">
      <h2>Paid tier</h2>
      {% if subscription %}<p class="chip {% if subscription.will_renew %}chip-success{% endif %}">{% include "website/includes/renewal_text.html" %}</p>{% endif %}
    </header>
  {% else %}
    <header class="cluster cluster-between">
      <h2>Free tier</h2>
      <p class="chip">{{ free_minutes_left }} min left</p>
    </header>
    <p class="muted">
      {% if signed_in_user.paid_tier_expires_at %}
        Your paid tier ended on {{ signed_in_user.paid_tier_expires_at|date:"M j, Y" }}. Subscribe again to get back:
      {% else %}
        You unlock listening time with short videos. The paid tier gives you:
      {% endif %}
    </p>
  {% endif %}

  <ul class="list check-list">
    <li>{% icon "check" %}Unlimited listening with no ads</li>
    <li>{% icon "check" %}Downloads for offline play</li>
    <li>{% icon "check" %}{{ share_percent }}% goes straight to the artists you play</li>
  </ul>

  {% if subscription.will_renew %}
    <form method="post" action="{% url 'website:cancel-tier' %}" class="cluster cluster-between" data-confirm-title="Cancel the paid tier?" data-confirm-message="You keep it until {{ subscription.paid_through|date:'M j, Y' }}. After that you’re on the free tier and your downloads are locked." data-confirm-action="Stop renewing">
      {% csrf_token %}
      <p><span class="statistic">{{ price_cents|format_cents }}</span> <span class="muted">a month</span></p>
      <button class="button button-outline button-small">Cancel subscription</button>
    </form>
  {% else %}
    <p><span class="statistic">{{ price_cents|format_cents }}</span> <span class="muted">a month. {% if subscription %}A new month starts after the time you’ve paid for.{% else %}Cancel any time.{% endif %}</span></p>
    {% url "website:subscribe" as action_url %}
    {% include "website/includes/checkout_form.html" with action_text=subscription|yesno:"Subscribe again,Subscribe,Subscribe" %}
  {% endif %}
</section>
