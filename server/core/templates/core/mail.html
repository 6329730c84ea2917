<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Sparkfold</title>
  {# Light styles are inline because some mail clients drop style elements. #}
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #161616 !important; }
      .card { background: #232323 !important; }
      .fill { background: #303030 !important; }
      .primary { color: #e6e6e6 !important; }
      .secondary { color: #b8b8b8 !important; }
      .button { background: #e6e6e6 !important; color: #161616 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#f5f5f5">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed">
    <tr>
      <td align="center" style="padding:32px 16px">
        <div style="max-width:440px;text-align:left;font:15px/21px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere">
          <p class="primary" style="margin:0 0 16px 24px;color:#1a1a1a;font-size:16px;font-weight:600">Sparkfold</p>
          <div class="card primary" style="padding:24px;border-radius:14px;background:#ffffff;color:#1a1a1a">
            <h1 style="margin:0 0 8px;font-size:20px;line-height:27px;font-weight:600">{% block heading %}{% endblock %}</h1>
            {% block content %}{% endblock %}
          </div>
          <p class="secondary" style="margin:16px 24px 0;color:#666666;font-size:13px;line-height:18px">{% block footer %}{% endblock %}</p>
        </div>
      </td>
    </tr>
  </table>
</body>
</html>
