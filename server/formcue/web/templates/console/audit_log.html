{% extends "console/base.html" %}
{% set ACTIONS = {
  "dismiss_report": ("Dismissed", "", "dismissed a report about"),
  "suspend_account": ("Suspended", "error", "suspended"),
  "reinstate_account": ("Reinstated", "success", "reinstated"),
} %}
{% block title %}{{ "Audit log for one account" if is_filtered else "Audit log" }}{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  {% if entries.items %}
    <ol class="card rows">
      {% for entry in entries.items %}
        {% set label, variant, verb = ACTIONS[entry.action] %}
        <li class="summary">
          <div class="summary-text">
            <p>{{ console.render_account_link(entry.moderator) }} {{ verb }} {{ console.render_account_link(entry.target_user) }}</p>
            <p class="caption">{{ console.render_time(entry.created_at) }}</p>
          </div>
          <span class="tag {{ variant }}">{{ label }}</span>
        </li>
      {% endfor %}
    </ol>
  {% else %}
    {{ console.render_empty_state("No decisions yet", "Every dismissal, suspension and reinstatement is listed here.") }}
  {% endif %}
  {{ console.render_pagination(entries) }}
{% endblock %}
