{# Tables and inline styles, because mail clients support little else. #}
<!doctype html>
<html lang="{{ localizer.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{% block title required %}{% endblock %}</title>
</head>
<body style="margin:0;padding:0;background:#F9F9FF">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F9F9FF">
    <tr>
      <td align="center" style="padding:24px 12px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:15px;line-height:22px;color:#1E2433;text-align:left;overflow-wrap:anywhere">
          <tr>
            <td style="padding:20px 24px;border-radius:16px 16px 0 0;background:{{ brand.color }}">
              <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="color:{{ brand.text_color }}">
                <tr>
                  {% if logo_url %}
                  <td width="1" style="padding-right:12px">
                    <img src="{{ logo_url }}" alt="" height="40" style="display:block;height:40px;max-width:120px;object-fit:contain;border:2px solid #FFFFFF;border-radius:12px;background:#FFFFFF">
                  </td>
                  {% endif %}
                  <td style="font-size:18px;font-weight:700">{{ brand.name }}</td>
                  {% block header_detail %}{% endblock %}
                </tr>
              </table>
            </td>
          </tr>
          <tr>
            <td style="padding:24px;border:1px solid #E2E5EE;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF">
              {% block content required %}{% endblock %}
            </td>
          </tr>
          <tr>
            <td style="padding:16px 24px;font-size:13px;line-height:19px;color:#666D80;text-align:center">
              {% block footer %}{{ t('link.footer', company=brand.name) }}{% endblock %}
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
