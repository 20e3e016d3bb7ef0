<!doctype html>
<html lang="es-CO">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Correo de prueba</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          15px/1.45 system-ui,
          sans-serif;
      }
      body {
        display: grid;
        gap: 32px;
        grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
        margin: 24px auto;
        max-width: 1000px;
        padding: 0 16px;
      }
      form,
      label {
        display: grid;
        gap: 4px;
      }
      form {
        gap: 12px;
      }
      input,
      textarea,
      button {
        border: 1px solid GrayText;
        border-radius: 8px;
        font: inherit;
        padding: 8px 12px;
      }
      article {
        border: 1px solid GrayText;
        border-radius: 12px;
        margin-bottom: 12px;
        overflow-wrap: anywhere;
        padding: 12px 16px;
      }
      article p {
        white-space: pre-wrap;
      }
      h3 {
        margin: 0;
      }
    </style>
  </head>
  <body>
    <section>
      <h1>Escribe como cliente</h1>
      <form id="compose">
        <input name="parentId" type="hidden" />
        <label
          >De <input name="from" required value="Camila Ortiz <camila.ortiz@example.com>"
        /></label>
        <label>Para <input name="to" required value="{{ demo_address }}" /></label>
        <label>Cc <input name="cc" /></label>
        <label>Asunto <input name="subject" /></label>
        <label>Mensaje <textarea name="body" rows="5"></textarea></label>
        <label>Archivos <input name="files" type="file" multiple /></label>
        <button>Enviar</button>
      </form>
      <p id="status" role="status"></p>
      <h2>Reenvío de otra cuenta</h2>
      <p>
        Conecta en la app cualquier dirección con el servidor 127.0.0.1, el puerto SMTP de
        desarrollo y la contraseña <code>{{ smtp_password }}</code>. Luego agrega aquí su reenvío,
        como en Gmail.
      </p>
      <form id="forwarding">
        <label>Correo del negocio <input name="address" type="email" required /></label>
        <label>Dirección de reenvío <input name="forwardingAddress" type="email" required /></label>
        <button>Agregar reenvío</button>
      </form>
    </section>
    <section>
      <h1>Buzón</h1>
      <div id="emails"></div>
    </section>
    <template id="email">
      <article>
        <h3></h3>
        <small></small>
        <p></p>
        <button name="reply">Responder</button>
        <button name="bounce">Rebotar</button>
      </article>
    </template>
    <script type="module">
      const composeForm = document.querySelector('#compose');
      const forwardingForm = document.querySelector('#forwarding');
      let renderedCount = 0;

      async function postJson(path, data) {
        const response = await fetch(path, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(data),
        });
        document.querySelector('#status').textContent = response.ok
          ? 'Listo.'
          : `No se pudo entregar (${response.status}). Revisa que la cuenta tenga reenvío.`;
        return response.ok;
      }

      function readBase64(file) {
        return new Promise(resolve => {
          const reader = new FileReader();
          reader.onload = () => resolve(reader.result.split(',')[1]);
          reader.readAsDataURL(file);
        });
      }

      function startReply(email) {
        const fields = composeForm.elements;
        fields.parentId.value = email.id;
        fields.from.value = email.recipients[0];
        fields.to.value = email.headers.from;
        fields.subject.value = `Re: ${email.subject.replace(/^Re: /, '')}`;
        fields.body.focus();
      }

      function renderEmail(email) {
        const article = document.querySelector('#email').content.cloneNode(true);
        article.querySelector('h3').textContent = email.subject || '(Sin asunto)';
        article.querySelector('small').textContent =
          `${email.headers.from} → ${email.recipients.join(', ')}`;
        article.querySelector('p').textContent = [email.body, ...email.fileNames].join('\n');
        article.querySelector('[name=reply]').onclick = () => startReply(email);
        article.querySelector('[name=bounce]').onclick = () =>
          postJson(`emails/${email.id}/bounce`, {});
        return article;
      }

      async function refreshEmails() {
        const { items } = await (await fetch('emails')).json();
        document
          .querySelector('#emails')
          .prepend(...items.slice(renderedCount).reverse().map(renderEmail));
        renderedCount = items.length;
      }

      composeForm.onsubmit = async event => {
        event.preventDefault();
        const files = {};
        for (const file of composeForm.elements.files.files)
          files[file.name] = await readBase64(file);
        if (await postJson('emails', { ...Object.fromEntries(new FormData(composeForm)), files })) {
          for (const name of ['parentId', 'subject', 'body', 'files'])
            composeForm.elements[name].value = '';
        }
      };

      forwardingForm.onsubmit = event => {
        event.preventDefault();
        postJson('forwarding', Object.fromEntries(new FormData(forwardingForm)));
      };

      refreshEmails();
      setInterval(refreshEmails, 1500);
    </script>
  </body>
</html>
