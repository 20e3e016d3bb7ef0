export const format = {
  ago: 'Hace {{duration}}',
  now: 'Ahora',
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
} as const;
