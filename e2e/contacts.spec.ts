import { readFile } from 'node:fs/promises';
import type { Contact, ContactPage } from '@/api/generated';
import { expect, openApp, openLink, openTab, test } from './support';
import { getButton } from './support/controls';
import { pickFile } from './support/pickFile';

const ANGELA = { name: 'Ángela Muñoz', phone: '310 555 0142' };

test('a saved contact is found without its accents', async ({ page, owner }) => {
  await owner.post('/contacts', { name: 'Diego Torres' });
  await openApp(page, owner);
  await openTab(page, 'Contactos');
  await getButton(page, 'Nuevo contacto').click();
  await page.getByLabel('Nombre', { exact: true }).fill(ANGELA.name);
  await getButton(page, 'Guardar').click();
  await expect(page.getByRole('heading', { name: ANGELA.name })).toBeVisible();
  await getButton(page, 'Volver').click();

  await page.getByPlaceholder('Nombre, teléfono o correo').fill('munoz');

  await expect(getButton(page, 'Diego Torres')).toBeHidden();
  await expect(getButton(page, ANGELA.name)).toBeVisible();
});

test('a duplicate phone links to the existing contact', async ({ page, owner }) => {
  await owner.post('/contacts', ANGELA);
  await openApp(page, owner);
  await openLink(page, 'contact-form');
  await page.getByLabel('Teléfono', { exact: true }).fill('+57 3105550142');
  await getButton(page, 'Guardar').click();

  await getButton(page, /Ángela Muñoz.*Ver este contacto/).click();

  await expect(page.getByRole('heading', { name: ANGELA.name })).toBeVisible();
});

test('merging leaves one contact with the data of both', async ({ page, owner }) => {
  const contact = await owner.post<Contact>('/contacts', ANGELA);
  await owner.post('/contacts', { name: 'Angie', email: 'angie@example.com' });
  await openApp(page, owner);
  await openLink(page, `contact/${contact.id}`);
  await getButton(page, 'Más opciones').click();
  await getButton(page, 'Unir con otro contacto').click();
  await getButton(page, /^Angie/).click();
  await getButton(page, 'Unir contactos').click();
  await getButton(page, 'Sí, unirlos').click();

  await expect(getButton(page, 'angie@example.com')).toBeVisible();
  expect((await owner.get<ContactPage>('/contacts')).items).toHaveLength(1);
});

test('deleting a contact asks first and removes it from the list', async ({ page, owner }) => {
  await owner.post('/contacts', ANGELA);
  await openApp(page, owner);
  await openTab(page, 'Contactos');
  await getButton(page, /^Ángela/).click();
  await getButton(page, 'Más opciones').click();
  await getButton(page, 'Eliminar contacto').click();
  await getButton(page, 'Eliminar para siempre').click();

  await expect(page.getByText('Trae a tus clientes')).toBeVisible();
});

test('an import from Excel lists its skipped rows and adds the rest', async ({ page, owner }) => {
  const csv =
    'Clientes 2027;\r\nNombre;Teléfono\r\nBegoña Ibáñez;3005550104\r\nLuz;5,73006E+11\r\n';
  await openApp(page, owner);
  await openTab(page, 'Contactos');
  await getButton(page, 'Importar contactos').click();
  await pickFile(page, getButton(page, 'Elegir archivo'), {
    name: 'clientes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv, 'latin1'),
  });
  await getButton(page, 'Importar 2 filas').click();

  await expect(page.getByText('Excel recortó este teléfono')).toBeVisible();
  await getButton(page, 'Ver contactos').click();
  await expect(getButton(page, /^Begoña Ibáñez/)).toBeVisible();
});

test('the contact list is saved as CSV', async ({ page, owner }) => {
  await owner.post('/contacts', ANGELA);
  await openApp(page, owner);
  await openTab(page, 'Contactos');
  await getButton(page, 'Importar o exportar').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Exportar contactos/).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('"Ángela Muñoz"');
});
