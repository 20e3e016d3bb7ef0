export const more = {
  title: 'Más',
  sections: { automation: 'Atiende y vende', business: 'Tu negocio', account: 'Tu cuenta' },
} as const;
