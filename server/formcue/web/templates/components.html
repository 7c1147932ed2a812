{% macro render_logo() %}
  <svg class="logo" viewBox="0 0 100 100" aria-hidden="true">
    <path d="M62 18 L22 76 L86 76" stroke="currentColor" stroke-width="9"/>
    <path class="logo-arc" d="M59.3 44.2 A49 49 0 0 1 69.3 63.3" stroke-width="8"/>
    <circle cx="22" cy="76" r="11"/>
  </svg>
{% endmacro %}

{% macro render_avatar(name, size="") %}
  <span class="avatar {{ size }}" aria-hidden="true">{{ name[0] | upper }}</span>
{% endmacro %}

{% macro render_benefits() %}
  <ul class="card benefits">
    <li><strong>Counts every rep</strong> Prop up your phone and move.</li>
    <li><strong>Coaches you aloud</strong> Live cues, and a form score for each set.</li>
    <li><strong>Stays private</strong> Video never leaves your phone.</li>
  </ul>
{% endmacro %}

{% macro render_store_links(settings) %}
  {% if settings.app_store_url %}
    <a class="button" href="{{ settings.app_store_url }}">Get it on the App Store</a>
  {% endif %}
  {% if settings.play_store_url %}
    <a class="button" href="{{ settings.play_store_url }}">Get it on Google Play</a>
  {% endif %}
{% endmacro %}
