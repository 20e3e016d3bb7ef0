export const channels = {
  title: 'Canales',
  subtitle: 'WhatsApp, redes y correo',
  intro: 'Conecta los lugares donde te escriben tus clientes. Todo llega a tu Bandeja.',
  statuses: {
    disconnected: 'Sin conectar',
    connecting: 'Conectando',
    connected: 'Conectado',
    error: 'Con error',
  },
  summaries: {
    whatsapp: 'El número de tu negocio',
    instagram: 'Mensajes directos e historias',
    facebook: 'El Messenger de tu página',
    telegram: 'Un bot para tu negocio',
    email: 'El correo de ventas',
  },
  tools: 'Herramientas de WhatsApp',
  connect: 'Conectar {{channel}}',
  reconnect: 'Reconectar {{channel}}',
  changeAccount: 'Cambiar de cuenta',
  changeAccountHint: 'Tus chats anteriores se conservan',
  useToken: 'Conectar con un token',
  connected: '{{channel}} quedó conectado.',
  howToConnect: 'Cómo conectarlo',
  goodToKnow: 'Ten en cuenta',
  keepsBusinessApp: 'Ya uso este número en WhatsApp Business',
  keepsBusinessAppHint: 'La app de tu celular sigue funcionando y lo que escribas allá se ve aquí.',
  disconnect: {
    action: 'Desconectar',
    title: '¿Desconectar {{channel}}?',
    message:
      'Dejarás de recibir y enviar mensajes por este canal, y los que estén en cola no saldrán. Tus chats se conservan.',
    done: '{{channel}} quedó desconectado.',
  },
  authorization: {
    title: 'Autorizar en {{channel}}',
    waitingTitle: 'Termina en la ventana de {{channel}}',
    waitingMessage: 'Cuando des el permiso, vuelve aquí. Esta pantalla se actualiza sola.',
    openAgain: 'Abrir de nuevo',
    openInBrowser: 'Abrir en el navegador',
    loadFailed: 'La página no cargó aquí.',
    browserFailed: 'No pudimos abrir el navegador de tu celular.',
  },
  steps: {
    whatsapp: [
      'Ten a la mano el celular con el número de tu negocio y tu clave de Facebook.',
      'Toca Conectar WhatsApp e ingresa con tu cuenta de Facebook.',
      'Elige o crea el perfil de tu negocio y escribe el número.',
      'Confirma con el código que te llega y vuelve a Alaorden.',
    ],
    instagram: [
      'Revisa que tu Instagram sea una cuenta profesional, de empresa o de creador.',
      'En Instagram, abre Configuración, Mensajes y respuestas a historias, y permite el acceso a los mensajes.',
      'Toca Conectar Instagram, ingresa y acepta los permisos.',
    ],
    facebook: [
      'Toca Conectar Facebook e ingresa con la cuenta que administra la página.',
      'Acepta todos los permisos: sin ellos no llegan los mensajes.',
      'Elige la página de tu negocio.',
    ],
    telegram: [
      'En Telegram, abre el chat de @BotFather y escribe /newbot.',
      'Responde con el nombre de tu negocio y un usuario que termine en «bot».',
      'BotFather te envía un token. Cópialo, toca Conectar Telegram y pégalo.',
    ],
  },
  facts: {
    whatsapp: {
      window:
        'Puedes responder libremente durante 24 horas desde el último mensaje del cliente. Después, solo con una plantilla aprobada.',
      other:
        'Meta cobra las plantillas y, pasadas las primeras 1.000 del mes, las respuestas. Agrega un medio de pago en tu cuenta de Meta.',
    },
    instagram: {
      window:
        'El cliente escribe primero. Tu equipo tiene 7 días para responder; el asistente y las campañas, 24 horas.',
      other: 'También llegan las respuestas a tus historias y las menciones.',
    },
    facebook: {
      window:
        'El cliente escribe primero. Tu equipo tiene 7 días para responder; el asistente y las campañas, 24 horas.',
      other: 'Lo que respondas desde Messenger también se ve aquí.',
    },
    telegram: {
      window: 'El cliente le escribe primero a tu bot. Después puedes responderle cuando quieras.',
      other: 'Telegram no avisa si un mensaje se entregó o se leyó.',
    },
  },
  shareBot: 'Compartir el enlace de tu bot',
  openBotFather: 'Abrir BotFather',
  token: {
    submit: 'Conectar',
    privacy: 'Guardamos el token cifrado y nadie de tu equipo puede verlo.',
    telegramIntro: 'Pega el token que te envió BotFather. Si lo perdiste, escríbele /token.',
    metaIntro:
      'Esta opción es para negocios con su propia app en developers.facebook.com. Si alguien te ayuda con la parte técnica, pídele estos datos.',
    webhook: 'Webhook para tu app de Meta',
    webhookUrl: 'URL de devolución de llamada',
    verifyToken: 'Token de verificación',
    copy: 'Copiar {{name}}',
    fields: {
      botToken: { label: 'Token del bot', hint: 'Se ve así: 123456789:AAF…' },
      accessToken: { label: 'Token de acceso', hint: 'Usa uno permanente o de larga duración.' },
      appSecret: {
        label: 'Clave secreta de la app',
        hint: 'Está en la configuración básica de la app.',
      },
      phoneNumberId: {
        label: 'Identificador del número',
        hint: 'No es el celular: está en WhatsApp, Configuración de la API.',
      },
      businessAccountId: {
        label: 'Identificador de la cuenta de WhatsApp Business',
        hint: 'Está en la misma página.',
      },
    },
  },
  channelErrors: {
    token_invalid:
      'La conexión con {{channel}} venció. Reconéctalo y enviaremos los mensajes que quedaron en cola.',
    access_revoked: 'Le quitaron el permiso a Alaorden en {{channel}}. Reconéctalo para seguir.',
    account_restricted:
      '{{channel}} restringió tu cuenta. Revisa el aviso en tu cuenta y, cuando se resuelva, reconéctalo.',
    payment_required:
      'Meta detuvo los envíos por un problema con el pago. Corrígelo en tu cuenta de Meta y reconecta.',
    account_in_use:
      'Esa cuenta de {{channel}} está conectada a otro negocio o a otro programa. Desconéctala allá primero.',
    authorization_denied: 'No diste el permiso en {{channel}}. Puedes intentarlo de nuevo.',
    authorization_expired: 'Se acabó el tiempo para dar el permiso. Inténtalo de nuevo.',
    authorization_failed:
      '{{channel}} no nos dio acceso a ninguna cuenta. Inténtalo de nuevo y acepta todos los permisos.',
  },
  errors: {
    account_in_use: 'Esa cuenta ya está conectada a otro negocio en Alaorden.',
    provider_unavailable: 'El canal no respondió. Inténtalo de nuevo en un momento.',
    authorization_unavailable: 'Por ahora este canal solo se puede conectar con un token.',
  },
  fieldErrors: {
    token_rejected: 'Este token no sirve o ya venció. Cópialo completo o genera uno nuevo.',
    secret_rejected: 'Esta clave no es de la app que generó el token.',
    account_not_found: 'El token no tiene acceso a esta cuenta.',
    number_not_found: 'Esa cuenta no tiene un número con este identificador.',
  },
} as const;
