<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #ffffff; color: #1c1f24">
    <div style="max-width: 560px; margin: 0 auto; padding: 32px 20px; font: 16px/1.55 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      {% if copied_recipient %}
        <p style="margin: 0 0 24px; font-size: 14px; color: #5d636d">This is your copy of the email sent to {{ copied_recipient }}.</p>
      {% endif %}
      <h1 style="margin: 0 0 24px; padding-bottom: 16px; border-bottom: 2px solid {{ accent_color }}; font: 24px/1.25 Georgia, serif; color: {{ accent_color }}">{{ document.business.name }}</h1>
      {{ message|linebreaks }}
      <div style="margin: 24px 0; padding: 18px 20px; background: #f4f5f6">
        <div style="font-weight: 600">Your proposal is attached as a PDF.</div>
        <div style="margin-top: 6px; font-size: 14px; color: #5d636d">
          Proposal {{ document.number }}, revision {{ document.revision }}<br>
          {% if site_address %}{{ site_address }}<br>{% endif %}
          Valid until {{ document.expiry_date }}
        </div>
      </div>
      <p>Questions? Reply to this email.</p>
      <p style="margin: 24px 0 0; padding-top: 16px; border-top: 1px solid #d9dce1; font-size: 13px; color: #5d636d">
        <strong style="color: #1c1f24">{{ document.business.name }}</strong>
        {% for line in contact_lines %}<br>{{ line }}{% endfor %}
      </p>
    </div>
  </body>
</html>
