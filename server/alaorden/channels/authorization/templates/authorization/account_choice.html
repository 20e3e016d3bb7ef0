{% extends 'authorization/layout.html' %}
{% block content %}
<h1>{{ '¿Qué página quieres conectar?' if accounts | length > 1 else 'Confirma la cuenta' }}</h1>
<p>El equipo de <strong>{{ workspace.name }}</strong> podrá leer y responder sus mensajes.</p>
<form method="post" action="choice">
  <input type="hidden" name="state" value="{{ state }}" />
  {% for account in accounts %}
  <label>
    <input type="radio" name="account_id" value="{{ account.id }}" {{ 'checked' if loop.first }} />
    {{ account.name }}
  </label>
  {% endfor %}
  <button class="button primary">Conectar</button>
</form>
<form method="post" action="choice">
  <button class="button" name="state" value="{{ state }}">Cancelar</button>
</form>
{% endblock %}
