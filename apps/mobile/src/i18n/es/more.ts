export const more = {
  title: 'Más',
  roles: { owner: 'Administrador', agent: 'Agente' },
  sections: { automation: 'Atiende y vende', business: 'Tu negocio', account: 'Tu cuenta' },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Dejarás de recibir avisos en este celular y se borrarán tus borradores.',
    unsent_one: 'Tienes un mensaje sin enviar. Si cierras sesión, se perderá.',
    unsent_other: 'Tienes {{count}} mensajes sin enviar. Si cierras sesión, se perderán.',
  },
} as const;
