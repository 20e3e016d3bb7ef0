import { randomInt } from 'node:crypto';
import type { CallDetail, CallSettings } from '@/api/generated';
import {
  expect,
  openApp,
  openLink,
  openMoreEntry,
  PROVIDERS_URL,
  requestJson,
  test,
} from './support';

function createBusinessNumber(): string {
  return `601${randomInt(2_000_000, 5_000_000)}`;
}

test('a call that asks for a person is transferred and logged with its transcript', async ({
  page,
  owner,
}) => {
  const phoneNumber = createBusinessNumber();
  await owner.patch('/calls/settings', { phoneNumber, transferNumber: '3105550001' });
  const { id } = await requestJson<{ id: string }>('POST', `${PROVIDERS_URL}/voice/calls`, {
    to: phoneNumber,
    from: '3005550101',
  });
  await openApp(page, owner);
  await openMoreEntry(page, 'Llamadas');
  await expect
    .poll(async () => (await owner.get<CallDetail>(`/calls/${id}`)).transcript.length)
    .toBeGreaterThan(1);

  await requestJson('POST', `${PROVIDERS_URL}/voice/calls/${id}/input`, {
    text: 'quiero hablar con un asesor',
  });

  await page.getByRole('button', { name: /0101, Transferida/ }).click();
  await expect(page.getByText('Quiero hablar con un asesor')).toBeVisible();
});

test('the owner saves the number, the voice and a written greeting', async ({ page, owner }) => {
  const phoneNumber = createBusinessNumber();
  await openApp(page, owner);
  await openMoreEntry(page, 'Llamadas');
  await page.getByRole('button', { name: 'Configurar llamadas' }).click();
  await page.getByLabel('Número del negocio').fill(phoneNumber);
  await page.getByRole('radio', { name: /Básica grave/ }).click();
  await page.getByLabel('Saludo', { exact: true }).fill('¡Buenas, veci!');

  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect(page.getByText('Aún no hay llamadas')).toBeVisible();
  expect(await owner.get('/calls/settings')).toMatchObject({
    phoneNumber: `+57${phoneNumber}`,
    voice: 'es-419',
    greeting: '¡Buenas, veci!',
  });
});

test('a voice sample plays', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'calls/settings');

  await page.getByRole('button', { name: 'Escuchar la voz Básica aguda' }).click();

  await expect(page.getByRole('button', { name: 'Detener la muestra' })).toBeEnabled();
});

test('the owner records the greeting', async ({ page, owner }) => {
  await openApp(page, owner);
  await openLink(page, 'calls/settings');
  await page.evaluate(() => window.alaordenPreview.setPermission('microphone', 'granted'));
  await page.getByRole('button', { name: 'Grabar el saludo con mi voz' }).click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[01]/);
  await page.getByRole('button', { name: 'Usar la grabación' }).click();
  await expect(page.getByRole('button', { name: 'Quitar la grabación' })).toBeVisible();

  await page.getByRole('button', { name: 'Guardar' }).click();

  await expect
    .poll(async () => (await owner.get<CallSettings>('/calls/settings')).greetingAttachment)
    .not.toBeNull();
});
