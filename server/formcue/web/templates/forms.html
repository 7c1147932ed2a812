{# Import this file with context. #}

{% macro render_form(action, class="") %}
  <form method="post" action="{{ action }}" class="{{ class }}">
    <input type="hidden" name="csrf_token" value="{{ get_csrf_token() }}">
    {{ caller() }}
  </form>
{% endmacro %}

{% macro render_field(label, attributes) %}
  <label class="field">
    {{ label }}
    <input
      {{ attributes | xmlattr }}
      required
      {% if error_text is defined %}aria-invalid="true" aria-describedby="field-error"{% endif %}
    >
  </label>
  {% if error_text is defined %}
    <p id="field-error" class="field-error" role="alert">{{ error_text }}</p>
  {% endif %}
{% endmacro %}

{# The caller supplies the code step's submit button. #}
{% macro render_code_steps(path) %}
  {% set submit_controls = caller() %}
  {% if step == "email" %}
    {% call render_form(path, "card stack") %}
      {{ render_field("Email", {"name": "email", "type": "email", "autocomplete": "email", "value": email}) }}
      <button class="button primary">Email me a code</button>
    {% endcall %}
  {% else %}
    {% call render_form(path ~ "/confirm", "card stack") %}
      <p class="secondary">We sent a 6-digit code to <strong>{{ email }}</strong>.</p>
      <input type="hidden" name="email" value="{{ email }}">
      {{ render_field("Code", {"name": "code", "inputmode": "numeric", "autocomplete": "one-time-code"}) }}
      {{ submit_controls }}
      <a class="button plain" href="{{ path }}">Request a new code</a>
    {% endcall %}
  {% endif %}
{% endmacro %}
