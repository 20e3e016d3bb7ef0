{% extends 'authorization/layout.html' %}
{% block content %}
<h1>{{ 'No conectamos ' ~ provider if error else provider ~ ' quedó conectado' }}</h1>
<p>
  {{ {
    none: 'Los mensajes de tus clientes ya llegan a tu Bandeja.',
    'authorization_denied': 'No diste el permiso. Puedes intentarlo de nuevo desde la app.',
    'authorization_expired': 'Este enlace ya se usó o venció. Empieza de nuevo desde la app.',
    'authorization_failed': provider ~ ' no nos dio acceso a ninguna cuenta. Inténtalo de nuevo y acepta todos los permisos.',
    'account_in_use': 'Esa cuenta ya está conectada a otro negocio en Alaorden.',
  }[error] }}
</p>
<a class="button primary" href="alaorden://channels/{{ kind }}">Volver a Alaorden</a>
{% endblock %}
