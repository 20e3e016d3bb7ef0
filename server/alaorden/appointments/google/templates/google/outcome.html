{% extends 'authorization/layout.html' %}
{% set kind = 'google' %}
{% block content %}
<h1>{{ 'Tu calendario quedó conectado' if outcome == 'connected' else 'No conectamos tu calendario' }}</h1>
<p>
  {{ {
    'connected': 'En unos segundos verás tus citas en Google Calendar.',
    'denied': 'No diste el permiso. Puedes intentarlo de nuevo desde la app.',
    'expired': 'Este enlace ya se usó o venció. Empieza de nuevo desde la app.',
    'failed': 'Google no nos dio acceso. Inténtalo de nuevo y acepta el permiso del calendario.',
  }[outcome] }}
</p>
<a class="button primary" href="alaorden://google-calendar">Volver a Alaorden</a>
{% endblock %}
