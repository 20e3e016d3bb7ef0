export const calls = {
  title: 'Llamadas',
  subtitle: 'El asistente contesta tu teléfono',
  all: 'Todas',
  hiddenNumber: 'Número oculto',
  inProgress: 'En curso',
  outcomes: {
    resolved: 'Resuelta',
    appointment: 'Cita',
    transferred: 'Transferida',
    missed: 'Perdida',
  },
  filters: {
    missed: 'Perdidas',
    appointment: 'Citas',
    transferred: 'Transferidas',
    resolved: 'Resueltas',
  },
  empty: {
    title: 'Aún no hay llamadas',
    message: 'Cuando alguien llame al {{number}}, aquí ves qué preguntó y cómo terminó.',
    setupTitle: 'Contesta a toda hora',
    ownerMessage:
      'Pídele una línea a quien administra tu servidor de Alaorden. El asistente responde, agenda citas o te pasa la llamada.',
    agentMessage:
      'Tu negocio aún no tiene una línea activa. Pídele a un administrador que la configure.',
    action: 'Configurar llamadas',
  },
  detail: {
    title: 'Llamada',
    notFound: 'Esta llamada ya no está disponible',
    callBack: 'Llamar',
    write: 'WhatsApp',
    writeLabel: 'Escribir por WhatsApp',
    viewContact: 'Ver contacto',
    needsPerson: 'Necesitaba a una persona y nadie contestó.',
    transcript: 'Transcripción',
    noTranscript: 'El asistente no alcanzó a contestar esta llamada.',
    assistant: 'Asistente',
    caller: 'Cliente',
  },
  settings: {
    title: 'Ajustes de llamadas',
    speechMode: 'El asistente entiende lo que dice el cliente. Con la tecla 0 pasa a una persona.',
    keypadMode:
      'Las llamadas funcionan con un menú de teclas: horario, dirección, cita o persona. Para que entienda la voz, quien administra tu servidor debe activar el reconocimiento.',
    phoneNumber: 'Número del negocio',
    phoneNumberHint:
      'La línea que te asignaron. Si la borras, el asistente deja de contestar hasta que la escribas de nuevo.',
    noPhoneNumberHint:
      'Pídele una línea a quien administra tu servidor de Alaorden; aparece aquí cuando la asigne. Si la habías borrado, escríbela de nuevo.',
    transferNumber: 'Pasar llamadas a',
    transferNumberHint: 'Sin este número, el asistente avisa que les devolverán la llamada.',
    voice: 'Voz',
    builtInVoices: { high: 'Básica aguda', low: 'Básica grave' },
    builtInVoiceHint: 'Sintética, en español latinoamericano',
    installedVoiceHint: 'Instalada en tu servidor',
    playSample: 'Escuchar la voz {{name}}',
    stopSample: 'Detener la muestra',
    greeting: 'Saludo',
    greetingPlaceholder: '¡Hola! Gracias por llamar.',
    greetingHint:
      'Después del saludo, siempre decimos el nombre de tu negocio, que contesta un asistente automático y que la llamada se transcribe.',
    record: 'Grabar el saludo con mi voz',
    recordHint: 'Máximo 30 segundos. Reemplaza el saludo escrito.',
    recording: 'Tu saludo grabado',
    useRecording: 'Usar la grabación',
    removeRecording: 'Quitar la grabación',
    saved: 'Ajustes guardados',
    unavailableTitle: 'Las llamadas aún no están disponibles',
    unavailableMessage:
      'Quien administra tu servidor de Alaorden debe activar la línea telefónica y la voz.',
  },
  errors: {
    account_in_use: 'Ese número ya está conectado a otro negocio. Revísalo o usa otro.',
    voice_unavailable: 'Esa voz no está disponible en este momento. Elige otra.',
  },
  fieldErrors: {
    number_not_assigned:
      'Ese número no está asignado a tu negocio. Pídeselo a quien administra tu servidor de Alaorden.',
    not_colombian: 'Escribe un celular o un fijo de Colombia.',
    same_as_business: 'Debe ser distinto al número del negocio.',
    greeting_too_long: 'El saludo dura más de 30 segundos. Grábalo más corto.',
  },
} as const;
