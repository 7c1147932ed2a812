{% extends "base.html" %}
{% block title %}{{ "Nothing here" if status in (404, 410) else "That didn't work" }}{% endblock %}
{% block content %}
  <section class="hero">
    <span class="avatar large">{{ components.render_logo() }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary" role="alert">{{ error_text }}</p>
  </section>
  {% if request.scope.path.startswith("/console") %}
    <a class="button primary" href="/console">Back to reports</a>
  {% else %}
    <a class="button primary" href="/">Go to the home page</a>
  {% endif %}
{% endblock %}
