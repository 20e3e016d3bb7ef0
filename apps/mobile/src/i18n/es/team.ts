export const team = {
  title: 'Equipo',
  subtitle: 'Invitaciones, roles y permisos',
  roles: { owner: 'Administrador', agent: 'Agente' },
  roleDescriptions: {
    owner: 'Además de atender, configura los canales, el asistente, las campañas y el equipo.',
    agent: 'Atiende chats y maneja contactos, ventas y citas.',
  },
  members: {
    count_one: '1 persona',
    count_other: '{{count}} personas',
    you: '{{name}} (tú)',
    alone: 'Invita a quienes atienden contigo. Cada persona responde con su propia cuenta.',
    changeTo: {
      owner: {
        label: 'Hacer administrador',
        title: '¿Hacer administrador a {{name}}?',
        message:
          'Podrá ver todos los chats, cambiar la configuración y quitar personas del equipo.',
      },
      agent: {
        label: 'Cambiar a agente',
        title: '¿Cambiar a {{name}} a agente?',
        message:
          'Ya no podrá configurar el negocio. Por seguridad, se anulan las invitaciones pendientes.',
      },
    },
    remove: 'Quitar del equipo',
    removeTitle: '¿Quitar a {{name}}?',
    removeMessage:
      'Pierde el acceso de inmediato. Sus chats abiertos pasan a un administrador y sus mensajes se conservan.',
    removeOwnerMessage:
      'Pierde el acceso de inmediato y se anulan las invitaciones pendientes. Sus chats abiertos pasan a otro administrador y sus mensajes se conservan.',
    removed: '{{name}} ya no está en el equipo.',
  },
  visibility: {
    title: 'Permisos',
    label: 'Limitar lo que ven los agentes',
    hint: 'Cada agente ve solo sus chats, negocios y citas, y los chats sin asignar.',
  },
  invite: {
    open: 'Invitar a alguien',
    title: 'Invita a tu equipo',
    message: 'Te damos un código para que esa persona cree su cuenta y entre a tu negocio.',
    name: '¿A quién vas a invitar?',
    namePlaceholder: 'Nombre',
    role: 'Rol',
    submit: 'Crear invitación',
    createdTitle: 'Envíale este código a {{name}}',
    createdMessage: 'Debe instalar Alaorden y tocar «Tengo un código de invitación».',
    done: 'Listo',
  },
  invitation: {
    pending: 'Invitaciones pendientes',
    loadFailed: 'No pudimos cargar las invitaciones.',
    summary: '{{role}} · Vence el {{date}}',
    code: 'Código de invitación',
    validity: 'Sirve una sola vez y vence el {{date}}.',
    share: 'Compartir invitación',
    shareFailed: 'No pudimos compartirla. Copia el código y envíalo tú.',
    message:
      'Hola, {{name}}. Te invito a atender los chats de {{business}} en Alaorden.\n\nInstala la app, toca «Tengo un código de invitación» y escribe este código: {{code}}\n\nVence el {{date}}. Si ya tienes la app, abre alaorden://join?code={{code}}',
    copy: 'Copiar código',
    copied: 'Copiamos el código.',
    revoke: 'Anular invitación',
    revokeTitle: '¿Anular la invitación de {{name}}?',
    revokeMessage: 'El código deja de servir de inmediato.',
    keep: 'Conservarla',
  },
  join: {
    title: 'Únete a tu equipo',
    message: 'Escribe el código que te enviaron y crea tu cuenta.',
    codePlaceholder: 'XXXXX-XXXXX',
    submit: 'Unirme al equipo',
  },
  errors: {
    last_owner: 'El negocio necesita un administrador. Nombra a otra persona primero.',
    too_many_invitations: 'Ya tienes 50 invitaciones pendientes. Anula alguna para crear otra.',
  },
  fieldErrors: {
    invalid_invitation: 'Este código no existe, ya se usó o venció. Pide uno nuevo.',
    email_taken: 'Este correo ya tiene una cuenta. Usa otro para unirte a este negocio.',
  },
} as const;
