{% extends "base.html" %}
{% import "forms.html" as forms with context %}
{% block title %}Delete your account{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="secondary">
    This erases your Formcue profile, friends, cheers, totals and backups. It can't be undone.
  </p>
  {% call forms.render_code_steps("/delete-account") %}
    <label class="checkbox">
      <input type="checkbox" name="confirmation" required>
      I understand that my account and backups will be erased.
    </label>
    <button class="button danger">Delete my account</button>
  {% endcall %}
  <ul class="card rows">
    <li>
      <strong>Workouts on your phone stay there</strong>
      To erase those too, delete your account from Settings in the app.
    </li>
    <li>
      <strong>A subscription keeps running</strong>
      Cancel it in the App Store or Google Play.
    </li>
  </ul>
{% endblock %}
