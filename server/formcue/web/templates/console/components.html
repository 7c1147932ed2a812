{# Import this file with context. #}
{% import "components.html" as components %}
{% import "forms.html" as forms with context %}

{% set STATUS_LABELS = {"open": "Open", "actioned": "Actioned", "dismissed": "Dismissed"} %}
{% set REASON_LABELS = {
  "harassment": "Harassment",
  "inappropriate_name": "Inappropriate name",
  "cheating": "Cheating",
  "spam": "Spam",
  "other": "Other",
} %}

{% macro render_chip(label, path, is_selected) %}
  <a class="chip" href="{{ path }}" {% if is_selected %}aria-current="true"{% endif %}>{{ label }}</a>
{% endmacro %}

{% macro render_action(label, path, variant) %}
  {% call forms.render_form(path) %}<button class="button {{ variant }}">{{ label }}</button>{% endcall %}
{% endmacro %}

{% macro render_account_link(user) -%}
  {% if user and not user.deleted_at -%}
    <a href="/console/accounts/{{ user.id }}"><bdi>{{ user.display_name }}</bdi></a>
  {%- else -%}
    a deleted account
  {%- endif %}
{%- endmacro %}

{% macro render_time(time) -%}
  <time datetime="{{ time.isoformat(timespec='seconds') }}">{{ time | format_date }}, {{ time.strftime("%H:%M") }} UTC</time>
{%- endmacro %}

{% macro render_report(report, has_suspend_button) %}
  {% set account = report.target_user %}
  <article class="card stack">
    <div class="summary">
      {{ components.render_avatar(account.display_name) }}
      <div class="summary-text">
        <h3>{{ render_account_link(account) }}</h3>
        <p class="caption">
          Reported by {{ render_account_link(report.reporter) }} on {{ render_time(report.created_at) }}
          {% if report.reported_name != account.display_name %}
            · Then named “<bdi>{{ report.reported_name }}</bdi>”
          {% endif %}
        </p>
      </div>
      <div class="chips">
        {% if not account.is_active %}<span class="tag error">Suspended</span>{% endif %}
        {% if report.status != "open" %}<span class="tag">{{ STATUS_LABELS[report.status] }}</span>{% endif %}
        <span class="tag warning">{{ REASON_LABELS[report.reason] }}</span>
      </div>
    </div>
    {% if report.text %}<blockquote dir="auto">{{ report.text }}</blockquote>{% endif %}
    {% if report.status == "open" %}
      <div class="actions">
        {% call forms.render_form("/console/reports/%s/dismiss" % report.id) %}
          <input type="hidden" name="return_path" value="{{ request.url.path }}?{{ request.url.query }}">
          <button class="button">Dismiss</button>
        {% endcall %}
        {% if has_suspend_button and account.is_active %}
          {{ render_action("Suspend account", "/console/accounts/%s/suspend" % account.id, "danger") }}
        {% endif %}
      </div>
    {% endif %}
  </article>
{% endmacro %}

{% macro render_empty_state(title, message) %}
  <section class="card hero">
    <span class="avatar large">{{ components.render_logo() }}</span>
    <h2>{{ title }}</h2>
    <p class="secondary">{{ message }}</p>
  </section>
{% endmacro %}

{% macro render_pagination(page) %}
  <div class="actions">
    {% if "offset" in request.query_params %}
      <a class="button" href="?{{ request.url.remove_query_params('offset').query }}">First page</a>
    {% endif %}
    {% if page.next_offset %}
      <a class="button" href="?{{ request.url.include_query_params(offset=page.next_offset).query }}">Next page</a>
    {% endif %}
  </div>
{% endmacro %}
