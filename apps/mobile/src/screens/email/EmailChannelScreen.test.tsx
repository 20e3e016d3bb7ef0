import { createEmailAccount } from '@test/emailFactories';
import { createErrorResponse, type FakeHandler } from '@test/fakeApi';
import { renderRoute } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import type { EmailAccount } from '@/api/generated';

import { emailRoutes } from './routes';

function renderScreen(account: EmailAccount | null, saveHandler?: FakeHandler) {
  return renderRoute(emailRoutes, 'EmailChannel', {
    handlers: {
      'GET /channels/email': { isAvailable: true, account },
      'PUT /channels/email': saveHandler ?? { isAvailable: true, account: createEmailAccount() },
    },
  });
}

async function submitGmailAccount() {
  fireEvent.changeText(await screen.findByLabelText('Correo del negocio'), 'espiga@gmail.com');
  fireEvent.changeText(screen.getByLabelText('Contraseña de aplicación'), 'abcd efgh ijkl mnop');
  fireEvent.press(screen.getByRole('button', { name: 'Probar y conectar' }));
}

describe('EmailChannelScreen', () => {
  it("sends the preset's server and the app password without its spaces", async () => {
    const { api } = renderScreen(null);

    await submitGmailAccount();

    await screen.findByText('k3x9@entrada.alaorden.test');
    expect(api.getRequests('PUT /channels/email')[0]?.body).toEqual({
      address: 'espiga@gmail.com',
      senderName: 'La Espiga',
      smtpHost: 'smtp.gmail.com',
      smtpPort: 465,
      smtpPassword: 'abcdefghijklmnop',
    });
  });

  it('shows a rejected password and keeps the input', async () => {
    renderScreen(
      null,
      createErrorResponse(422, 'validation_failed', { smtpPassword: 'smtp_login_rejected' }),
    );

    await submitGmailAccount();

    expect(
      await screen.findByText('Tu proveedor rechazó el usuario o la contraseña.'),
    ).toBeTruthy();
    expect(screen.getByDisplayValue('espiga@gmail.com')).toBeTruthy();
  });

  it("shows the code of Gmail's confirmation", async () => {
    renderScreen(
      createEmailAccount({
        confirmationUrl: 'https://mail.google.com/mail/vf-1',
        confirmationCode: '482913756',
      }),
    );

    expect(await screen.findByText('482913756')).toBeTruthy();
  });
});
