export const notifications = {
  assigned: 'Te asignaron este chat.',
  handedOff: 'La IA te pasó este chat.',
  email: '{{subject}}: {{text}}',
} as const;
