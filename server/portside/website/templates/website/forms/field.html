<div class="field">
  {% if field.widget_type == "checkbox" %}
    <label class="field-checkbox">{{ field }}<span>{{ field.label }}</span></label>
  {% elif field.use_fieldset %}
    <fieldset{% if field.aria_describedby %} aria-describedby="{{ field.aria_describedby }}"{% endif %}>
      <legend class="field-label">{{ field.label }}</legend>
      {{ field }}
    </fieldset>
  {% else %}
    <label class="field-label" for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
  {% endif %}
  {% if field.errors %}
    <p class="field-error" id="{{ field.auto_id }}_error" role="alert">{{ field.errors|join:" " }}</p>
  {% endif %}
  {% if field.help_text %}
    <p class="caption" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
  {% endif %}
</div>
