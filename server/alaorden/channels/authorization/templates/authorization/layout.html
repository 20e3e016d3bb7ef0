{% set provider = {'whatsapp': 'WhatsApp', 'facebook': 'Facebook', 'instagram': 'Instagram', 'google': 'Google Calendar'}[kind] -%}
<!doctype html>
<html lang="es-CO">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Conectar {{ provider }} · Alaorden</title>
    <link rel="stylesheet" href="{{ url_for('authorization_pages.static', filename='page.css') }}" />
  </head>
  <body>
    <p class="logo" role="img" aria-label="Alaorden">¡a!</p>
    {% block content %}{% endblock %}
  </body>
</html>
