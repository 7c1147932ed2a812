{% import "components.html" as components %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Formcue</title>
    <meta property="og:title" content="{{ self.title() }}">
    <meta property="og:site_name" content="Formcue">
    <meta name="description" content="Formcue counts your reps and coaches your form, all on your phone.">
    <link rel="icon" href="/static/icon.svg">
    <link rel="stylesheet" href="/static/base.css">
    <link rel="stylesheet" href="/static/components.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <a class="brand" href="{% block home_path %}/{% endblock %}">{{ components.render_logo() }} Formcue</a>
      {% block navigation %}{% endblock %}
    </header>
    <main class="{% block layout %}{% endblock %}">
      {% block content %}{% endblock %}
    </main>
    <footer class="site-footer">
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/contact">Contact</a>
      <a href="/delete-account">Delete account</a>
    </footer>
  </body>
</html>
