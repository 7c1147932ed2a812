{% extends "base.html" %}
{% import "console/components.html" as console with context %}
{% block head %}<link rel="stylesheet" href="/static/console.css">{% endblock %}
{% block home_path %}/console{% endblock %}
{% block layout %}wide{% endblock %}
{% block navigation %}
  <nav class="chips" aria-label="Console">
    {{ console.render_chip("Reports", "/console", request.url.path == "/console") }}
    {{ console.render_chip("Audit log", "/console/audit-log", request.url.path == "/console/audit-log") }}
    {{ console.render_action("Sign out", "/console/sign-out", "plain") }}
  </nav>
{% endblock %}
