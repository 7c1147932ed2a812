{% extends "console/base.html" %}
{% block title %}{{ account.display_name }}{% endblock %}
{% block content %}
  <section class="summary">
    {{ components.render_avatar(account.display_name, "large") }}
    <div class="summary-text">
      <h1><bdi>{{ account.display_name }}</bdi></h1>
      <p class="caption">
        {% if account.is_active %}
          <span class="tag success" role="status">Active</span>
        {% else %}
          <span class="tag error" role="status">Suspended</span>
        {% endif %}
        <span>Joined {{ account.created_at | format_date }}</span>
      </p>
    </div>
    {% if account.is_active %}
      {{ console.render_action("Suspend account", "/console/accounts/%s/suspend" % account.id, "danger") }}
    {% else %}
      {{ console.render_action("Reinstate account", "/console/accounts/%s/reinstate" % account.id, "primary") }}
    {% endif %}
  </section>
  <div class="tiles">
    {% for status, label in console.STATUS_LABELS.items() %}
      <p class="card tile"><strong>{{ report_counts[status] }}</strong> {{ label }}</p>
    {% endfor %}
  </div>
  <div class="summary">
    <h2 class="summary-text">Report history</h2>
    <a class="button plain" href="/console/audit-log?user_id={{ account.id }}">Past decisions</a>
  </div>
  {% for report in reports.items %}
    {{ console.render_report(report, has_suspend_button=false) }}
  {% else %}
    {{ console.render_empty_state("No reports", "Nobody has reported this account.") }}
  {% endfor %}
  {{ console.render_pagination(reports) }}
{% endblock %}
