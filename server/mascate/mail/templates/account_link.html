{% extends "layout.html" %}
{% import "macros.html" as macros %}

{% block title %}{{ t(purpose ~ '.title', company=brand.name) }}{% endblock %}

{% block content %}
{{ macros.heading(t(purpose ~ '.title', company=brand.name)) }}
{{ macros.paragraph(t('link.greeting', name=user_name)) }}
{{ macros.paragraph(t(purpose ~ '.' ~ body_key, company=brand.name)) }}
{{ macros.button(t(purpose ~ '.action'), url, brand) }}
{{ macros.note(t(purpose ~ '.validity', duration=localizer.format_duration(lifetime))) }}
{{ macros.note(t('link.fallback')) }}
{{ macros.copyable_link(url) }}
{% endblock %}
