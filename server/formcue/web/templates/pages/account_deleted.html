{% extends "base.html" %}
{% block title %}Your account is deleted{% endblock %}
{% block content %}
  <section class="hero">
    <span class="avatar large">{{ components.render_logo() }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">
      You are signed out everywhere and nobody can see you in Formcue.
      Erasing your data usually takes a few minutes, and never more than 30 days.
    </p>
  </section>
  <ul class="card rows">
    <li><strong>Do you have a subscription?</strong> Cancel it in the App Store or Google Play.</li>
  </ul>
{% endblock %}
