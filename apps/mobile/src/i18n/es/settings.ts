export const settings = {
  title: 'Ajustes',
  subtitle: 'Tu cuenta, tema y notificaciones',
  account: 'Sesión y cuenta',
  name: {
    title: 'Tu nombre',
    label: 'Nombre',
    hint: 'Así te ve tu equipo en los chats.',
    submit: 'Guardar',
  },
  password: {
    title: 'Cambiar contraseña',
    message: 'Al cambiarla, cerramos tu sesión en los demás celulares.',
    current: 'Contraseña actual',
    new: 'Nueva contraseña',
    submit: 'Guardar contraseña',
    changed: 'Cambiamos tu contraseña.',
  },
  googleCalendar: { title: 'Google Calendar', subtitle: 'Sincroniza tus citas' },
  theme: { title: 'Tema', system: 'Automático', light: 'Claro', dark: 'Oscuro' },
  notifications: {
    title: 'Notificaciones',
    messages: 'Mensajes nuevos',
    messagesHint: 'De tus chats y de los que están sin asignar.',
    background: 'Recibir en segundo plano',
    backgroundHint:
      'Te avisa mientras usas otras apps. Deja un aviso fijo y gasta algo más de batería.',
    foregroundOnly: 'En este celular, los avisos llegan solo mientras Alaorden está abierta.',
    refused: 'Tu celular no permite las notificaciones de Alaorden.',
    openSettings: 'Permitir',
    serviceTitle: 'Alaorden está activa',
    serviceBody: 'Te avisamos cuando un cliente escriba.',
    serviceFailed: 'No pudimos activar los avisos en segundo plano. Inténtalo de nuevo en Ajustes.',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Dejarás de recibir avisos en este celular y se borrarán tus borradores.',
    unsent_one: 'Tienes un mensaje sin enviar. Si cierras sesión, se perderá.',
    unsent_other: 'Tienes {{count}} mensajes sin enviar. Si cierras sesión, se perderán.',
  },
  deletion: {
    open: 'Eliminar mi cuenta',
    title: 'Eliminar cuenta',
    password: 'Escribe tu contraseña para confirmar',
    irreversible: 'Esto no se puede deshacer.',
    confirm: 'Eliminar para siempre',
    account: {
      consequence:
        'Pierdes el acceso a {{business}}. Tus chats abiertos pasan a un administrador y los mensajes que enviaste se conservan con tu nombre.',
      submit: 'Eliminar mi cuenta',
      question: '¿Eliminar tu cuenta?',
    },
    workspace: {
      consequence:
        'Eres la única persona en {{business}}. Al eliminar tu cuenta se borran también sus chats, archivos, contactos, ventas y citas, y se desconectan sus canales.',
      submit: 'Eliminar mi cuenta y el negocio',
      question: '¿Eliminar tu cuenta y {{business}}?',
    },
    lastOwnerTitle: 'Primero nombra a otro administrador',
    lastOwnerMessage:
      'Tu equipo necesita quien administre el negocio. Si quieres borrarlo por completo, quita antes a las demás personas.',
    openTeam: 'Ir a Equipo',
  },
  reset: {
    requestTitle: '¿Olvidaste tu contraseña?',
    requestMessage: 'Te enviamos un código a tu correo para que crees una nueva.',
    send: 'Enviar código',
    codeTitle: 'Revisa tu correo',
    codeMessage: 'Si {{email}} tiene una cuenta, le enviamos un código. Vence en 15 minutos.',
    code: 'Código de 8 dígitos',
    codeFormat: 'Escribe los 8 dígitos del correo.',
    submit: 'Guardar e ingresar',
    resend: 'Enviar otro código',
    resent: 'Pedimos otro código. Revisa también el correo no deseado.',
  },
  device: {
    messagesChannel: 'Mensajes de clientes',
    connectionChannel: 'Conexión en segundo plano',
    unnamedFile: 'archivo',
    voiceNoteFile: 'nota-de-voz',
  },
  errors: {
    only_member: 'El equipo cambió y ahora eres la única persona. Vuelve a abrir esta pantalla.',
    password_reset_unavailable:
      'Este servidor no puede enviar correos. Pídele ayuda a quien lo administra.',
  },
  fieldErrors: {
    wrong_password: 'Esta no es tu contraseña actual.',
    invalid_reset_code: 'El código no coincide o ya venció.',
  },
} as const;
