{% extends "base.html" %}
{% block title %}Your phone is your coach{% endblock %}
{% block content %}
  <section class="hero">
    <span class="avatar large">{{ components.render_logo() }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">Formcue counts your reps, coaches your form and scores each set.</p>
  </section>
  {{ components.render_store_links(settings) }}
  {{ components.render_benefits() }}
{% endblock %}
