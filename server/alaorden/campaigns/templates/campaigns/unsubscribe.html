<!doctype html>
<html lang="es-CO">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Dejar de recibir promociones</title>
    <style>
      body {
        max-width: 26rem;
        margin: 20vh auto 0;
        padding: 0 1.5rem;
        font: 1rem/1.5 system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        font-size: 1.5rem;
        line-height: 1.25;
      }
      button {
        width: 100%;
        padding: 0.9rem;
        border: 0;
        border-radius: 12px;
        background: #0369a1;
        color: #fff;
        font: inherit;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    {% if not business_name %}
    <h1>Este enlace ya no funciona</h1>
    <p>Si sigues recibiendo promociones, responde BAJA a cualquiera de ellas.</p>
    {% elif opt_out %}
    <h1>Listo, te dimos de baja</h1>
    <p>No vas a recibir más promociones de {{ business_name }}.</p>
    {% else %}
    <h1>¿Dejar de recibir promociones de {{ business_name }}?</h1>
    <p>Igual puedes escribirles cuando quieras.</p>
    <form method="post"><button>Sí, darme de baja</button></form>
    {% endif %}
  </body>
</html>
