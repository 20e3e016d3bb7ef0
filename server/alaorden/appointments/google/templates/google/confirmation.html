{% extends 'authorization/layout.html' %}
{% set kind = 'google' %}
{% block content %}
<h1>Confirma tu calendario</h1>
<p>
  Se sincronizará con la agenda de <strong>{{ member.display_name }}</strong> en
  <strong>{{ member.workspace.name }}</strong>.
</p>
<form method="post" action="callback">
  <input type="hidden" name="state" value="{{ request.args.state }}" />
  <button class="button primary" name="code" value="{{ request.args.code }}">Conectar</button>
</form>
<form method="post" action="callback">
  <button class="button" name="state" value="{{ request.args.state }}">Cancelar</button>
</form>
{% endblock %}
