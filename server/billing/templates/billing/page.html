<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    {% block head %}{% endblock %}
    <title>Scopewright</title>
    <style>
      body { max-width: 22rem; margin: 25vh auto 0; padding: 0 1rem; font: 1rem/1.5 system-ui, sans-serif; text-align: center; }
      .button { display: block; box-sizing: border-box; width: 100%; margin-top: 1rem; padding: 0.875rem; border: 0; border-radius: 0.75rem; background: linear-gradient(90deg, #5b4ccc, #8056d1); color: #fff; font: inherit; text-decoration: none; }
    </style>
  </head>
  <body>
    {% block content %}{% endblock %}
  </body>
</html>
