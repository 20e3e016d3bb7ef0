export const auth = {
  appName: 'Alaorden',
  tagline: 'Tus chats, clientes y ventas en un solo lugar.',
  email: 'Correo',
  emailPlaceholder: 'nombre@tunegocio.com',
  password: 'Contraseña',
  passwordTooShort: 'Usa al menos 8 caracteres.',
  signIn: {
    submit: 'Ingresar',
    forgotPassword: 'Olvidé mi contraseña',
    createWorkspace: 'Crear mi negocio',
    join: 'Tengo un código de invitación',
    expired: 'Tu sesión terminó. Ingresa de nuevo para seguir donde ibas.',
  },
  signUp: {
    title: 'Crea tu negocio',
    subtitle: 'En un minuto tienes tu bandeja lista para atender a tus clientes.',
    workspaceName: 'Nombre del negocio',
    workspaceNamePlaceholder: 'Panadería La Espiga',
    displayName: 'Tu nombre',
    displayNamePlaceholder: 'Nombre y apellido',
    passwordHint: 'Mínimo 8 caracteres.',
    submit: 'Crear mi negocio',
  },
  errors: {
    invalid_credentials: 'El correo o la contraseña no coinciden.',
  },
  fieldErrors: {
    email_taken: 'Ya hay una cuenta con este correo. Ingresa con ella.',
  },
} as const;
