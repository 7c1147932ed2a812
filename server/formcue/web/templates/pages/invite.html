{% extends "base.html" %}
{% block title %}Train with {{ invite.inviter_name }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
  <section class="hero">
    {{ components.render_avatar(invite.inviter_name, "large") }}
    <h1>Train with <bdi>{{ invite.inviter_name }}</bdi></h1>
    <span class="tag pro">{{ invite.reward_days }} days of Pro each</span>
    <p class="secondary">Create your Formcue account from this invite and you both get Pro, free.</p>
  </section>
  <a class="button primary" href="formcue://invite/{{ token }}">Open in Formcue</a>
  {{ components.render_benefits() }}
  <section class="card stack">
    <h2>Don't have the app yet?</h2>
    <p class="secondary">
      Install Formcue, then open this link again or paste it in the Social tab.
      It works until {{ invite.expires_at | format_date }}.
    </p>
    <code class="copyable">{{ settings.build_public_url("/invite/" ~ token) }}</code>
    {{ components.render_store_links(settings) }}
  </section>
{% endblock %}
