{% extends "base.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Moderator sign-in{% endblock %}
{% block content %}
  <section class="hero">
    <span class="avatar large">{{ components.render_logo() }}</span>
    <h1>{{ self.title() }}</h1>
  </section>
  {% call forms.render_code_steps("/console/sign-in") %}
    <button class="button primary">Sign in</button>
  {% endcall %}
{% endblock %}
