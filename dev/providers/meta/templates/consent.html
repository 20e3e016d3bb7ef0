{% set provider = {'whatsapp': 'WhatsApp', 'facebook': 'Facebook', 'instagram': 'Instagram'}[kind] -%}
<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ provider }} simulado</title>
    <link rel="stylesheet" href="{{ url_for('simulator.static', filename='simulator.css') }}" />
  </head>
  <body class="dialog">
    <form method="post" class="panel">
      <p class="eyebrow">{{ provider }} simulado</p>
      <h1>Alaorden quiere leer y responder tus mensajes</h1>
      <label for="names">
        {{ 'Páginas, separadas por comas' if kind == 'facebook' else 'Nombre de la cuenta' }}
      </label>
      <input id="names" name="names" value="Mi negocio" required />
      <p class="hint">
        Un nombre nuevo crea una cuenta. «{{ demo_name }}» es la del negocio de ejemplo.
      </p>
      <button class="primary" name="decision" value="allow">Permitir</button>
      <button name="decision" value="deny" formnovalidate>No permitir</button>
    </form>
  </body>
</html>
