{% macro heading(text) %}
<h1 style="margin:0 0 12px;font-size:24px;line-height:30px">{{ text }}</h1>
{% endmacro %}

{% macro paragraph(text) %}
<p style="margin:0 0 12px">{{ text }}</p>
{% endmacro %}

{% macro note(text) %}
<p style="margin:0 0 12px;font-size:13px;line-height:19px;color:#666D80">{{ text }}</p>
{% endmacro %}

{% macro button(label, url, brand) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:20px 0">
  <tr>
    <td align="center" style="border-radius:12px;background:{{ brand.color }}">
      <a href="{{ url }}" style="display:block;padding:15px 16px;font-size:16px;font-weight:600;text-decoration:none;color:{{ brand.text_color }}">{{ label }}</a>
    </td>
  </tr>
</table>
{% endmacro %}

{% macro copyable_link(url) %}
<p style="margin:0;padding:12px;border-radius:12px;background:#F6F7F9;font-size:13px;line-height:19px;word-break:break-all;-webkit-user-select:all;user-select:all">{{ url }}</p>
{% endmacro %}
