{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block layout %}prose{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <p>These terms are between you and {{ settings.operator_name }}. You accept them by using the Formcue app.</p>

  <h2>Not medical advice</h2>
  <p>
    Formcue gives general fitness guidance. Rep counts, form scores and calories are estimates and can be wrong.
    Ask a doctor before you start if you have a health condition or an injury, or are pregnant. Stop if you feel
    pain or dizziness.
  </p>

  <h2>Your account</h2>
  <p>
    You must be at least 13, or older where your country requires it. Keep your email account secure and never
    share a sign-in code. You can <a href="/delete-account">delete your account</a> at any time.
  </p>

  <h2>Treat others well</h2>
  <p>
    We don't tolerate abuse or objectionable content. That includes harassment, hateful or sexual names,
    impersonation, spam, false totals and abuse of invite rewards. You can report or block anyone from their
    menu. Moderators review reports and may suspend an account. To appeal, <a href="/contact">contact us</a>.
  </p>

  <h2>Formcue Pro</h2>
  <p>
    Pro is sold through the App Store and Google Play, at the price shown before you buy. Monthly and yearly
    plans renew automatically unless you cancel in the store at least 24 hours before the period ends. Lifetime
    is a single payment. The store handles refunds. Deleting the app or your account doesn't cancel a
    subscription. Pro days from invites have no cash value. When Pro ends, your history stays yours.
  </p>

  <h2>The service</h2>
  <p>
    You may use Formcue for your own training. Your workout data belongs to you, and our
    <a href="/privacy">privacy policy</a> says how we handle it. We provide the app as it is, and features can
    change or be unavailable. As far as the law allows, we aren't liable for indirect loss. Nothing here limits
    your rights as a consumer.
  </p>

  <h2>Changes</h2>
  <p>We publish changes to these terms on this page. If you don't agree with one, stop using Formcue.</p>
{% endblock %}
