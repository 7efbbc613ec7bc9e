{% load website %}
<section id="payments" class="stack {% if not page %}stack-tight{% endif %}">
  <h2>Payments</h2>
  {% if page %}
    <table class="table">
      <thead>
        <tr><th scope="col">Date</th><th scope="col">For</th><th scope="col" class="number">Amount</th></tr>
      </thead>
      <tbody>
        {% for payment in page %}
          <tr>
            <td><span class="number">{{ payment.received_at|date:"M j, Y" }}</span></td>
            <td class="breakable">{% if payment.crew_artist %}<bdi>{{ payment.crew_artist.name }}</bdi>’s Crew{% else %}Paid tier{% endif %}</td>
            <td class="number">
              {{ payment.amount_cents|format_cents }}
              {% if payment.refunded_cents %}<br><span class="caption">{{ payment.refunded_cents|format_cents }} refunded</span>{% endif %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
    {% include "website/includes/pagination.html" with fragment="#payments" %}
  {% else %}
    <p class="list-item">
      <span class="list-item-icon">{% icon "receipt" %}</span>
      <span class="muted">No payments yet. They appear here when you subscribe or join a Crew.</span>
    </p>
  {% endif %}
</section>
