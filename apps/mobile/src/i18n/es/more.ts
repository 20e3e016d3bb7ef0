export const more = {
  title: 'Más',
  roles: { owner: 'Administrador', agent: 'Agente' },
  sections: { automation: 'Atiende y vende', business: 'Tu negocio', account: 'Tu cuenta' },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Dejarás de recibir avisos en este celular, y se borrarán de él los borradores y los mensajes que sigan en cola.',
  },
} as const;
