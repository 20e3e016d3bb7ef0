<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Google simulado</title>
    <style>
      body {
        font: 16px system-ui;
        max-width: 24rem;
        margin: 3rem auto;
        padding: 0 1rem;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        margin-top: 0.5rem;
        padding: 0.75rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Google simulado</h1>
    <p>Alaorden quiere ver y editar los eventos de tus calendarios.</p>
    <form method="post">
      <label>Cuenta <input name="email" type="email" value="agenda@example.com" required /></label>
      <button name="decision" value="allow">Permitir</button>
      <button name="decision" value="deny">Cancelar</button>
    </form>
  </body>
</html>
