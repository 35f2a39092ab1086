{% extends "layout.html" %}
{% import "macros.html" as macros %}

{% block title %}{{ t('link_page.' ~ state ~ '.title', company=brand.name) }}{% endblock %}

{% block content %}
{{ macros.heading(t('link_page.' ~ state ~ '.title', company=brand.name)) }}
{{ macros.paragraph(t('link_page.' ~ state ~ '.body', company=brand.name)) }}
{% if app_url %}
{{ macros.button(t('link_page.open'), app_url, brand) }}
{{ macros.note(t('link_page.paste')) }}
{{ macros.copyable_link(page_url) }}
{% endif %}
{% endblock %}

{% block footer %}{% endblock %}
