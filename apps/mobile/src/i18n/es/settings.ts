export const settings = {
  device: {
    messagesChannel: 'Mensajes de clientes',
    connectionChannel: 'Conexión en segundo plano',
    unnamedFile: 'archivo',
    voiceNoteFile: 'nota-de-voz',
  },
} as const;
