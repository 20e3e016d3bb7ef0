{% extends 'authorization/layout.html' %}
{% block content %}
<h1>Conecta tu WhatsApp</h1>
<p>
  Se abrirá una ventana de Meta para elegir tu número. El equipo de
  <strong>{{ workspace.name }}</strong> podrá leer y responder sus mensajes.
</p>
<p id="sdk-error" role="alert" hidden>
  No pudimos cargar la ventana de Meta. Revisa tu internet o desactiva el bloqueador de anuncios y
  recarga la página.
</p>
<form id="signup" method="post" action="whatsapp/callback" data-options='{{ signup_options | tojson }}'>
  <input type="hidden" name="state" value="{{ state }}" />
  <input type="hidden" name="code" />
  <input type="hidden" name="event" />
  <input type="hidden" name="business_account_id" />
  <input type="hidden" name="phone_number_id" />
  <button id="start" type="button" class="button primary" disabled>Continuar con Facebook</button>
  <button class="button">Cancelar</button>
</form>
<script src="{{ url_for('.static', filename='whatsapp_signup.js') }}"></script>
<script async src="{{ sdk_url }}" onerror="document.getElementById('sdk-error').hidden = false"></script>
{% endblock %}
