{% extends "layout.html" %}

{% set label_style = "font-size:13px;color:#666D80" %}
{% set amount_style = "padding-left:16px;white-space:nowrap;font-variant-numeric:tabular-nums" %}
{% set status_colors = {
  "submitted": "color:#935700;background:#FFF3DC",
  "received": "color:#0B7A43;background:#E3F7EC",
  "invoiced": "color:#0B7A43;background:#E3F7EC",
  "cancelled": "color:#565E72;background:#EEF0F6",
  "rejected": "color:#C9271E;background:#FFE9E7",
} %}

{% block title %}{{ t('order_mirror.number', number=number) }}{% endblock %}

{% block header_detail %}
<td align="right" style="padding-left:12px;white-space:nowrap">
  <strong>{{ t('order_mirror.number', number=number) }}</strong><br>
  <span style="font-size:13px">{{ date }}</span>
</td>
{% endblock %}

{% block content %}
<span style="display:inline-block;padding:2px 10px;border-radius:12px;font-size:12px;font-weight:600;{{ status_colors[order.status] }}">{{ t('order_status.' ~ order.status) }}</span>

<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:16px 0">
  <tr valign="top">
    <td>
      <div style="{{ label_style }}">{{ t('order_mirror.customer') }}</div>
      <strong>{{ order.customer_name }}</strong>
      <div style="{{ label_style }}">{{ customer_tax_id }}</div>
    </td>
    {% if order.payment_term_label %}
    <td align="right" style="padding-left:16px">
      <div style="{{ label_style }};white-space:nowrap">{{ t('order_mirror.payment') }}</div>
      <strong>{{ order.payment_term_label }}</strong>
    </td>
    {% endif %}
  </tr>
</table>

<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
  {% for line in order.lines %}
  <tr>
    <td style="padding:12px 0;border-top:1px solid #E2E5EE">
      <strong>{{ line.item_name }}</strong>
      <div style="{{ label_style }}">{{ describe_line(line) }}</div>
    </td>
    <td align="right" style="border-top:1px solid #E2E5EE;{{ amount_style }}"><strong>{{ format_money(line.line_total) }}</strong></td>
  </tr>
  {% endfor %}
</table>

<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="border-top:1px solid #E2E5EE;line-height:30px">
  <tr>
    <td style="padding-top:8px;color:#666D80">{{ t('order_mirror.subtotal') }}</td>
    <td align="right" style="padding-top:8px;{{ amount_style }}">{{ format_money(order.subtotal) }}</td>
  </tr>
  {% if order.policy_discount %}
  <tr>
    <td style="color:#666D80">{{ t('order_mirror.discount', pct=localizer.format_decimal(order.policy_discount_pct)) }}</td>
    <td align="right" style="{{ amount_style }}">−{{ format_money(order.policy_discount) }}</td>
  </tr>
  {% endif %}
  <tr>
    <td style="padding-top:4px;font-size:17px;font-weight:700">{{ t('order_mirror.total') }}</td>
    <td align="right" style="padding-top:4px;font-size:22px;font-weight:700;{{ amount_style }}">{{ format_money(order.total) }}</td>
  </tr>
</table>

{% if has_other_erp_total %}
<p style="margin:12px 0 0;{{ label_style }}">{{ t('order_mirror.erp_total', company=brand.name, total=format_money(order.erp_total)) }}</p>
{% endif %}

{% if order.notes %}
<div style="margin-top:16px;padding:12px;border-radius:12px;background:#F6F7F9">
  <div style="{{ label_style }}">{{ t('order_mirror.notes') }}</div>
  {{ order.notes.splitlines() | join('<br>' | safe) }}
</div>
{% endif %}

<div style="margin-top:16px;{{ label_style }}">{{ t('order_mirror.seller') }}</div>
<strong>{{ order.seller_name }}</strong>
{% endblock %}

{% block footer %}{{ t('order_mirror.footer', seller=reply_name) }}{% endblock %}
