<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulador de clientes · Alaorden</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/simulator/static/simulator.css" />
    <script type="module" src="/simulator/static/simulator.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="eyebrow">Alaorden</p>
        <h1>Simulador de clientes</h1>
      </div>
      <nav aria-label="Canal">
        <button data-kind="whatsapp">WhatsApp</button>
        <button data-kind="instagram">Instagram</button>
        <button data-kind="facebook">Facebook</button>
        <button data-kind="telegram">Telegram</button>
        <button data-kind="email">Correo</button>
        {% if has_voice %}<a href="/voice/">Llamar</a>{% endif %}
      </nav>
    </header>

    <iframe id="mail" title="Correo" hidden></iframe>

    <main id="chat">
      <section class="panel conversation" aria-label="Chat">
        <ol id="messages" aria-live="polite"></ol>
        <p id="empty" class="hint">Escribe como si fueras un cliente. Las respuestas llegan aquí.</p>
        <div id="samples" class="row" aria-label="Enviar otro tipo de mensaje"></div>
        <form id="composer" class="row">
          <input id="text" aria-label="Mensaje" placeholder="Mensaje" autocomplete="off" required />
          <label class="button">Adjuntar<input id="file" type="file" hidden /></label>
          <button class="primary">Enviar</button>
        </form>
        <p id="notice" role="status" class="hint"></p>
      </section>

      <aside>
        <section class="panel">
          <h2>Cliente</h2>
          <label for="customer-name">Nombre</label>
          <input id="customer-name" value="Valentina Ospina" />
          <label for="customer-id">Celular o identificador</label>
          <input id="customer-id" inputmode="numeric" value="573005550188" />
          <p class="hint">Otro número es otro cliente. En WhatsApp, CO.123 oculta el número.</p>
        </section>
        <section class="panel">
          <h2>Negocio</h2>
          <label for="account">Cuenta</label>
          <select id="account"></select>
          <dl id="credentials"></dl>
          <button id="create-account">Crear otra cuenta</button>
        </section>
        <section class="panel">
          <h2>Fallos del próximo envío</h2>
          <div class="row">
            <button id="revoke">Revocar el token</button>
            <button data-fault="rate_limit">Límite (429)</button>
            <button data-fault="server_error">Error (500)</button>
            <button data-fault="timeout">Sin respuesta</button>
            <button data-fault="recipient_unavailable">Cliente no disponible</button>
          </div>
        </section>
      </aside>
    </main>
  </body>
</html>
