<!doctype html>
<html lang="es-CO">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Llamada de prueba</title>
    <link rel="icon" href="data:," />
    <style>
      :root { color-scheme: light dark; font: 15px/1.45 system-ui, sans-serif; }
      body { margin: 24px auto; max-width: 380px; padding: 0 16px; }
      form, label, fieldset { border: 0; display: grid; gap: 8px; padding: 0; }
      input, button { border: 1px solid GrayText; border-radius: 8px; font: inherit; padding: 10px 12px; }
      #keys { display: grid; gap: 8px; grid-template-columns: repeat(3, 1fr); }
    </style>
  </head>
  <body>
    <a href="/">Volver al simulador</a>
    <h1>Llama como cliente</h1>
    <p>Sube el volumen. Cuando termine el saludo, escribe lo que dirías o usa las teclas. La transcripción aparece en la app, en Llamadas.</p>
    <form id="dial">
      <label>Tu número <input name="from" value="310 555 0188" /></label>
      <label>Número del negocio <input name="to" required value="{{ demo_phone_number }}" /></label>
      <button>Llamar</button>
    </form>
    <p id="status" role="status"></p>
    <fieldset disabled>
      <form id="speech">
        <label>Lo que dices <input name="text" required autocomplete="off" /></label>
        <button>Decir</button>
      </form>
      <div id="keys">{% for key in "123456789*0#" %}<button>{{ key }}</button>{% endfor %}</div>
      <button id="hang-up">Colgar</button>
    </fieldset>
    <script type="module">
      const SAMPLE_RATE = 8000;
      const POLL_INTERVAL_MS = 150;
      const BUFFER_SECONDS = 0.3;
      const status = document.querySelector('#status');
      let callPath;

      function postJson(path, data) {
        const headers = { 'Content-Type': 'application/json' };
        return fetch(path, { method: 'POST', headers, body: JSON.stringify(data) });
      }

      /** Returns the time at which the samples end. */
      function playSamples(context, samples, startTime) {
        const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
        buffer.copyToChannel(Float32Array.from(samples, sample => sample / 32768), 0);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        const time = startTime > context.currentTime ? startTime : context.currentTime + BUFFER_SECONDS;
        source.start(time);
        return time + buffer.duration;
      }

      async function listenUntilEnd() {
        const context = new AudioContext({ sampleRate: SAMPLE_RATE });
        let offset = 0;
        let endTime = 0;
        for (;;) {
          const call = await (await fetch(`${callPath}?offset=${offset}`)).json();
          const bytes = Uint8Array.from(atob(call.audio), character => character.charCodeAt(0));
          offset += bytes.length;
          if (bytes.length > 0) endTime = playSamples(context, new Int16Array(bytes.buffer), endTime);
          if (call.hasEnded) return call;
          await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
        }
      }

      function showCallState(isActive, text) {
        document.querySelector('fieldset').disabled = !isActive;
        document.querySelector('#dial button').disabled = isActive;
        status.textContent = text;
      }

      document.querySelector('#dial').onsubmit = async event => {
        event.preventDefault();
        const response = await postJson('calls', Object.fromEntries(new FormData(event.target)));
        if (!response.ok) return showCallState(false, 'Nadie contestó. Revisa el número y que espeak-ng esté instalado.');
        callPath = `calls/${(await response.json()).id}`;
        showCallState(true, 'En llamada.');
        const { transferNumber } = await listenUntilEnd();
        showCallState(false, transferNumber ? `Llamada transferida a ${transferNumber}.` : 'Llamada terminada.');
      };
      document.querySelector('#speech').onsubmit = event => {
        event.preventDefault();
        postJson(`${callPath}/input`, { text: event.target.elements.text.value });
        event.target.reset();
      };
      for (const button of document.querySelectorAll('#keys button')) {
        button.onclick = () => postJson(`${callPath}/input`, { key: button.textContent });
      }
      document.querySelector('#hang-up').onclick = () => fetch(callPath, { method: 'DELETE' });
    </script>
  </body>
</html>
