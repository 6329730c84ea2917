<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Sparkfold</title>
  <link rel="icon" href="data:,">
  <style>
    :root {
      color-scheme: light dark;
      --page: #f5f5f5; --card: #fff; --fill: #f5f5f5; --outline: #00000024;
      --primary: #1a1a1a; --secondary: #4a4a4a;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --page: #161616; --card: #232323; --fill: #303030; --outline: #ffffff24;
        --primary: #e6e6e6; --secondary: #b8b8b8;
      }
    }
    * { box-sizing: border-box; margin: 0; }
    body {
      display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
      background: var(--page); color: var(--primary); text-align: center;
      font: 0.9375rem/1.4 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
    }
    main { display: grid; gap: 20px; width: 100%; max-width: 400px; }
    section { display: grid; gap: 20px; padding: 28px 20px 20px; border-radius: 14px; background: var(--card); }
    h1 { margin-bottom: 8px; font-size: 1.625rem; line-height: 1.23; font-weight: 600; }
    p { color: var(--secondary); }
    .name { color: var(--primary); font-size: 1rem; font-weight: 600; }
    .code {
      padding: 18px 0 18px 0.2em; border-radius: 10px; background: var(--fill); color: var(--primary);
      font-size: min(2.25rem, 11vw); font-weight: 600; letter-spacing: 0.2em;
      -webkit-user-select: all; user-select: all;
    }
    .note { padding: 0 20px; font-size: 0.8125rem; }
    nav { display: flex; flex-wrap: wrap; gap: 8px; padding: 0 20px; }
    a {
      display: grid; flex: 1 1 7rem; place-items: center; min-height: 48px; padding: 8px 12px;
      border: 1px solid var(--outline); border-radius: 10px; color: inherit; font-weight: 600; text-decoration: none;
    }
    a:active { opacity: 0.7; }
    a.primary { border: 0; background: var(--primary); color: var(--page); }
  </style>
</head>
<body>
  <main>
    <p class="name">Sparkfold</p>
    <section>{% block content %}{% endblock %}</section>
    <p class="note">{% block note %}{% endblock %}</p>
    {% if ios_store_url or android_store_url %}
    <nav aria-label="Get Sparkfold">
      {% if ios_store_url %}<a href="{{ ios_store_url }}">App Store</a>{% endif %}
      {% if android_store_url %}<a href="{{ android_store_url }}">Google Play</a>{% endif %}
    </nav>
    {% endif %}
  </main>
</body>
</html>
