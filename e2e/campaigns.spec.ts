import type { Campaign, CampaignPage } from '@/api/generated';
import { expect, openApp, openLink, openMoreEntry, test } from './support';
import { getButton } from './support/controls';
import { pickFile } from './support/pickFile';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const MENU = { name: 'Menú.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4') };

test('Campaign edit', async ({ page, owner, connectChannel }) => {
  const { channel } = await connectChannel('telegram');
  const { id } = await owner.post<Campaign>('/campaigns', {
    name: 'Promo de febrero',
    channelId: channel.id,
    template: 'Hola {{name}}, hay tortas en {{business}}.',
    scheduledAt: new Date(Date.now() + TWO_DAYS_MS).toISOString(),
  });
  await openApp(page, owner);
  await openLink(page, `campaign-editor/${id}`);
  await pickFile(page, getButton(page, 'Adjuntar archivo'), MENU);
  await expect(getButton(page, 'Quitar el archivo')).toBeVisible();
  await getButton(page, 'Programar').click();
  await getButton(page, 'Programar envío').click();
  await expect(page.getByText('Programada')).toBeVisible();
  const scheduled = await owner.get<Campaign>(`/campaigns/${id}`);

  await getButton(page, 'Editar campaña').click();
  await page.getByLabel('Nombre de la campaña').fill('Promo de marzo');
  await getButton(page, 'Guardar').click();

  await expect(getButton(page, 'Editar campaña')).toBeVisible();
  await expect(page.getByText('Promo de marzo')).toBeVisible();
  expect(await owner.get(`/campaigns/${id}`)).toMatchObject({
    name: 'Promo de marzo',
    status: 'scheduled',
    template: 'Hola {{name}}, hay tortas en {{business}}.',
    attachment: { id: scheduled.attachmentId, fileName: MENU.name },
    scheduledAt: scheduled.scheduledAt,
  });
});

test('a tapped placeholder shows in the preview and is saved', async ({
  page,
  owner,
  connectChannel,
}) => {
  await connectChannel('telegram');
  await openApp(page, owner);
  await openMoreEntry(page, 'Campañas');
  await getButton(page, 'Crear una campaña').click();
  await page.getByLabel('Nombre de la campaña').fill('Promo');
  await page.getByLabel('Mensaje', { exact: true }).pressSequentially('Hola, ');
  await getButton(page, 'Insertar Nombre en Mensaje').click();
  await expect(page.getByTestId('campaign-preview')).toHaveText('Hola, Laura Gómez');

  await getButton(page, 'Guardar').click();

  await expect(getButton(page, 'Revisar y enviar')).toBeVisible();
  const { items } = await owner.get<CampaignPage>('/campaigns');
  expect(items).toMatchObject([{ status: 'draft', template: 'Hola, {{name}}' }]);
});
