<!doctype html>
<title>WhatsApp simulado</title>
<script>
  const session = { type: 'WA_EMBEDDED_SIGNUP', event: {{ event | tojson }}, data: {{ data | tojson }} };
  window.opener.postMessage(JSON.stringify(session), '*');
  window.opener.postMessage({ type: 'FB_LOGIN_RESULT', code: {{ code | tojson }} }, '*');
  window.close();
</script>
