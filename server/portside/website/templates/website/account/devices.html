{% load website %}
<section class="stack stack-tight">
  <h2>Signed-in devices</h2>
  <ul class="list list-divided">
    {% for device in devices %}
      {% with name=device.device_name|default:"Unnamed device" %}
        <li class="list-item">
          <span class="list-item-icon">{% if device.platform == "web" %}{% icon "monitor" %}{% else %}{% icon "smartphone" %}{% endif %}</span>
          <div class="list-item-text">
            <bdi class="list-item-title">{{ name }}</bdi>
            <span class="caption">Since {{ device.created_at|date:"M j, Y" }}</span>
          </div>
          {% if device.id == current_device_id %}
            <span class="chip chip-neutral">This device</span>
          {% else %}
            <form method="post" action="{% url 'website:revoke-device' device.id %}" data-confirm-title="Sign out {{ name }}?" data-confirm-message="It stops playing, and any downloads on it are removed." data-confirm-action="Sign out device">
              {% csrf_token %}
              <button class="button button-outline button-small">Sign out<span class="visually-hidden"> {{ name }}</span></button>
            </form>
          {% endif %}
        </li>
      {% endwith %}
    {% endfor %}
  </ul>
</section>
