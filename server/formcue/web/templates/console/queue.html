{% extends "console/base.html" %}
{% block title %}Reports{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <nav class="tiles" aria-label="Status">
    {% for status, label in console.STATUS_LABELS.items() %}
      <a class="card tile" href="?status={{ status }}" {% if status == selected_status %}aria-current="true"{% endif %}>
        <strong>{{ report_counts[status] }}</strong> {{ label }}
      </a>
    {% endfor %}
  </nav>
  <nav class="chips" aria-label="Reason">
    {{ console.render_chip("All reasons", "?status=" ~ selected_status, not selected_reason) }}
    {% for reason, label in console.REASON_LABELS.items() %}
      {{ console.render_chip(label, "?status=%s&reason=%s" % (selected_status, reason), reason == selected_reason) }}
    {% endfor %}
  </nav>
  {% for report in reports.items %}
    {{ console.render_report(report, has_suspend_button=true) }}
  {% else %}
    {{ console.render_empty_state("No reports", "Reports that match these filters will appear here.") }}
  {% endfor %}
  {{ console.render_pagination(reports) }}
{% endblock %}
