import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  logInToDemo,
  openApp,
  openLink,
  openTab,
  overrideResponses,
  stallRequests,
  test,
  type TestAccount,
} from '../support';
import { captureWhenVisible, getButton } from '../support/controls';
import { pickFile } from '../support/pickFile';

const CSV = [
  'Nombre;Celular;Correo;Barrio',
  'Begoña Ibáñez;3005550104;begona@example.com;Suba',
  'Yeison Mosquera;3105550177;;Bosa',
  'Luz Dary Rojas;5,73006E+11;;Suba',
  'Hernán Duarte;555 0100;;Usaquén',
  'Doña Gloria;;;Suba',
].join('\n');

test('contacts', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openTab(page, 'Contactos');
  await expect(getButton(page, /^Adriana/).first()).toBeVisible();
  await captureScreen(page, 'contacts-list');
  await page.getByPlaceholder('Nombre, teléfono o correo').fill('zzz');
  await expect(getButton(page, /^Adriana/)).toHaveCount(0);
  await captureScreen(page, 'contacts-no-results');

  await page.getByPlaceholder('Nombre, teléfono o correo').fill('laura');
  await getButton(page, /^Laura Gómez, 310/).click();
  await expect(page.getByText('Canales')).toBeVisible();
  await captureScreen(page, 'contact-detail');
  await getButton(page, /^Editar etiquetas/).click();
  await captureScreen(page, 'contact-tags');
  await getButton(page, 'Cerrar').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Más opciones').click();
  await captureScreen(page, 'contact-menu');
  await getButton(page, 'Unir con otro contacto').click();
  const candidate = page
    .getByRole('dialog')
    .getByRole('button', { name: /^Adriana/ })
    .first();
  await expect(candidate).toBeVisible();
  await captureScreen(page, 'contact-picker');
  await candidate.click();
  await expect(getButton(page, 'Unir contactos')).toBeVisible();
  await captureScreen(page, 'contact-merge');
  await getButton(page, 'Volver').click();

  await getButton(page, 'Editar contacto').click();
  await page.getByLabel('Teléfono', { exact: true }).fill('300 555 0177');
  await getButton(page, 'Guardar').click();
  await expect(getButton(page, /Marcela Pardo.*Ver este/)).toBeVisible();
  await captureScreen(page, 'contact-form-duplicate');
});

test('contacts-import', async ({ page, owner }) => {
  await openApp(page, owner);
  await openTab(page, 'Contactos');
  await expect(page.getByText('Trae a tus clientes')).toBeVisible();
  await captureScreen(page, 'contacts-empty');
  await openLink(page, 'contact-import');
  await captureScreen(page, 'contact-import-start');
  const pickButton = page.getByRole('button', { name: 'Elegir archivo' });
  await pickFile(page, pickButton, {
    name: 'a.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Nombre\n"Ana'),
  });
  await expect(page.getByText('No pudimos importar')).toBeVisible();
  await captureScreen(page, 'contact-import-failed');
  await pickFile(page, pickButton, {
    name: 'Clientes 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV),
  });
  await expect(page.getByText('Revisa las columnas')).toBeVisible();
  await captureScreen(page, 'contact-import-mapping');
  await page.getByRole('button', { name: 'Importar 5 filas' }).click();
  await expect(page.getByText('Excel recortó')).toBeVisible();
  await captureScreen(page, 'contact-import-result');
});

const IMPORT_STATUS_PATH = /\/contacts\/imports(\/[^/]+)?$/;

async function uploadContactFile(page: Page, owner: TestAccount): Promise<void> {
  await openApp(page, owner);
  await openLink(page, 'contact-import');
  await pickFile(page, getButton(page, 'Elegir archivo'), {
    name: 'Clientes 2027.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV),
  });
}

test('import-progress while uploading', async ({ page, owner }) => {
  await stallRequests(page, '/contacts/imports');
  await uploadContactFile(page, owner);
  await captureWhenVisible(page, 'Subiendo', 'contact-import-uploading');
});

test('import-progress while importing', async ({ page, owner }) => {
  await overrideResponses(page, IMPORT_STATUS_PATH, {
    status: 'importing',
    rowCount: 48_250,
    processedCount: 19_500,
  });
  await uploadContactFile(page, owner);
  await captureWhenVisible(page, '19.500', 'contact-import-importing');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
