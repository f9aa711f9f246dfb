<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake Meta login</title>
    <style>
      body { font: 16px system-ui; max-width: 420px; margin: 24px auto; padding: 0 16px; }
      label { display: block; margin: 10px 0; }
      button { font: inherit; padding: 12px 20px; margin: 16px 8px 0 0; }
    </style>
  </head>
  <body>
    <h1>Fake Meta login</h1>
    <form method="post">
      <label>Business name <input name="business_name" value="Ilgaz Oto" required /></label>
      <label>Number of Pages <input name="page_count" type="number" min="0" max="999" value="3" /></label>
      <button name="decision" value="continue">Continue</button>
      <button name="decision" value="cancel">Cancel</button>
      <h2>Permissions</h2>
      {% for permission in permissions %}
      <label><input type="checkbox" name="permission" value="{{ permission }}" checked /> {{ permission }}</label>
      {% endfor %}
    </form>
  </body>
</html>
