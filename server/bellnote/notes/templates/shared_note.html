{% set title = note.title if note else text.revoked -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:site_name" content="{{ text.app_name }}" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ text.description if note else text.ask_again }}" />
    <title>{{ title }} · {{ text.app_name }}</title>
    <style>
      :root { --page: #f8fafc; --surface: #fff; --border: #e2e8f0; --text: #0f172a; --secondary: #475569; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #0b1120; --surface: #151e31; --border: #2b3853; --text: #f1f5f9; --secondary: #b0bdd0; }
      }
      * { box-sizing: border-box; margin: 0; }
      body {
        display: grid; place-items: center; min-height: 100vh; padding: 16px;
        background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif;
        word-break: keep-all; overflow-wrap: anywhere;
      }
      main {
        display: grid; gap: 8px; width: 100%; max-width: 400px; padding: 32px 24px 24px;
        border: 1px solid var(--border); border-radius: 24px; background: var(--surface); text-align: center;
      }
      svg { margin: 0 auto 12px; }
      h1 { font-size: 1.4rem; line-height: 1.35; }
      p { color: var(--secondary); font-size: 0.9rem; }
      a {
        margin: 16px 0 4px; padding: 14px; border-radius: 14px;
        background: #4f46e5; color: #fff; font-weight: 600; text-decoration: none;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="18" fill="{{ '#4f46e5' if note else '#475569' }}" />
        <rect x="19" y="15" width="26" height="34" rx="5" fill="#fff" />
        <path d="M25 24h9M25 32h14M25 40h14" stroke="#a5b4fc" stroke-width="3" stroke-linecap="round" />
      </svg>
      {% if note %}
      <p>{{ text.description }}</p>
      <h1>{{ note.title }}</h1>
      <p>{{ note.subject }} · {{ note.unit }}</p>
      <a href="bellnote://shared/{{ note.shared_token }}">{{ text.open }}</a>
      <p>{{ text.install }}</p>
      {% else %}
      <h1>{{ text.revoked }}</h1>
      <p>{{ text.ask_again }}</p>
      {% endif %}
    </main>
  </body>
</html>
