{% extends "base.html" %}
{% block title %}Contact us{% endblock %}
{% block content %}
  <section class="hero">
    <span class="avatar large">{{ components.render_logo() }}</span>
    <h1>{{ self.title() }}</h1>
    <p class="secondary">
      Write to {{ settings.operator_name }} about a problem, an idea, your data or a suspension.
    </p>
  </section>
  <a class="button primary" href="mailto:{{ settings.contact_email }}">{{ settings.contact_email }}</a>
  <ul class="card rows">
    <li><strong>Report someone</strong> Open their menu in the app and choose Report. A moderator reviews it.</li>
    <li><strong>Billing and refunds</strong> The App Store or Google Play handles these.</li>
    <li><strong>Leave Formcue</strong> <a href="/delete-account">Delete your account</a> here or in the app.</li>
  </ul>
{% endblock %}
