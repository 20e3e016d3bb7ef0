/** The loading, failed and offline states of the screens that manage the business. */
import type { Page } from '@playwright/test';
import type { ContactPage } from '@/api/generated';
import {
  captureScreen,
  expect,
  failRequests,
  logInToDemo,
  openApp,
  openLink,
  openTab,
  setOffline,
  signUp,
  stallRequests,
  test,
  type TestAccount,
} from '../support';
import { captureWhenVisible, pressButton } from '../support/controls';

type OpenScreen = (page: Page, owner: TestAccount) => Promise<void>;

const FOLLOW_UP_REQUEST_DELAY_MS = 500;
const MISSING_ID = '00000000-0000-4000-8000-000000000000';

function createTabOpener(name: string): OpenScreen {
  return page => openTab(page, name);
}

function createLinkOpener(path: string): OpenScreen {
  return page => openLink(page, path);
}

/** Opens `<linkPrefix>/<id>` for the first record that `apiPath` lists. */
function createRecordOpener(linkPrefix: string, apiPath: string): OpenScreen {
  return async (page, owner) => {
    const { items } = await owner.get<{ items: { id: string }[] }>(apiPath);
    await openLink(page, `${linkPrefix}/${items[0]?.id}`);
  };
}

async function openWeekView(page: Page): Promise<void> {
  await openTab(page, 'Agenda');
  await openTab(page, 'Semana');
}

async function openMergeScreen(page: Page, owner: TestAccount): Promise<void> {
  const [first, second] = (await owner.get<ContactPage>('/contacts')).items;
  await openLink(page, `contact-merge/${first?.id}/${second?.id}`);
}

async function openAppointmentForm(page: Page): Promise<void> {
  await openTab(page, 'Agenda');
  await pressButton(page, 'Nueva cita');
}

/** Opens a list from the results of the demo's finished campaign. */
function createResultOpener(buttonName: RegExp): OpenScreen {
  return async page => {
    await openLink(page, 'campaigns');
    await pressButton(page, /^2x1/);
    await pressButton(page, buttonName);
  };
}

/** By screen name: the API path that its content comes from, and how it opens. */
const SCREENS: Record<string, [apiPath: string | RegExp, openScreen: OpenScreen]> = {
  company: ['/workspaces', createLinkOpener('company')],
  team: ['/members', createLinkOpener('team')],
  'account-deletion': ['/members', createLinkOpener('settings/deletion')],
  contacts: ['/contacts', createTabOpener('Contactos')],
  contact: ['/contacts', createRecordOpener('contact', '/contacts')],
  'contact-form': ['/contacts', createRecordOpener('contact-form', '/contacts')],
  'contact-merge': ['/contacts', openMergeScreen],
  pipeline: ['/deals', createTabOpener('Ventas')],
  deal: ['/deals', createRecordOpener('deals', '/deals')],
  'deal-form': ['/stages', createLinkOpener('deal-form')],
  stages: ['/stages', createLinkOpener('stages')],
  'calendar-day': ['/appointments', createTabOpener('Agenda')],
  'calendar-week': ['/appointments', openWeekView],
  appointment: ['/appointments', createRecordOpener('appointments', '/appointments')],
  'appointment-form': ['/branches', openAppointmentForm],
  'google-calendar': ['/google-calendar', createLinkOpener('google-calendar')],
  campaigns: ['/campaigns', createLinkOpener('campaigns')],
  campaign: ['/campaigns', createRecordOpener('campaigns', '/campaigns')],
  'campaign-editor': ['/campaigns', createRecordOpener('campaign-editor', '/campaigns')],
  'campaign-recipients': [/\/recipients$/, createResultOpener(/^Enviados/)],
  'campaign-sales': [/\/sales$/, createResultOpener(/^Ventas ganadas/)],
  assistant: ['/assistant', createLinkOpener('assistant')],
  faqs: ['/assistant', createLinkOpener('assistant/faqs')],
  products: ['/assistant', createLinkOpener('assistant/products')],
  bots: ['/bots', createLinkOpener('bots')],
};

async function openInDemo(page: Page, openScreen: OpenScreen): Promise<void> {
  const owner = await logInToDemo();
  await openApp(page, owner);
  await openScreen(page, owner);
}

for (const [name, [apiPath, openScreen]] of Object.entries(SCREENS)) {
  test(`${name} without data`, async ({ page }) => {
    await stallRequests(page, apiPath);
    await openInDemo(page, openScreen);
    await captureScreen(page, `${name}-loading`);

    await setOffline(page);
    await captureWhenVisible(page, 'Sin conexión', `${name}-offline-uncached`);
  });

  test(`${name} after a failure`, async ({ page }) => {
    await failRequests(page, apiPath);
    await openInDemo(page, openScreen);
    await captureWhenVisible(page, 'Reintentar', `${name}-failed`);

    await page.unrouteAll();
    await pressButton(page, 'Reintentar');
    await expect(page.getByRole('button', { name: 'Reintentar' })).toHaveCount(0);
    // Content that appears after the retry, such as the board's columns, starts requests of its own.
    await page.waitForTimeout(FOLLOW_UP_REQUEST_DELAY_MS);
    await expect(page.getByRole('progressbar', { name: 'Cargando' })).toHaveCount(0);
    await setOffline(page);
    await captureWhenVisible(page, 'Sin conexión', `${name}-offline`);
  });
}

test('wizard without data', async ({ page }) => {
  await stallRequests(page, '/workspaces/current/profile');
  await openApp(page, await signUp());
  await captureWhenVisible(page, 'Paso 1 de 4', 'wizard-loading');

  await setOffline(page);
  await captureWhenVisible(page, 'Sin conexión', 'wizard-offline-uncached');
});

test('wizard after a failure', async ({ page }) => {
  await failRequests(page, '/workspaces/current/profile');
  await openApp(page, await signUp());
  await captureWhenVisible(page, 'Reintentar', 'wizard-failed');
});

test('test chat after a failure', async ({ page }) => {
  await failRequests(page, '/assistant');
  await openInDemo(page, createLinkOpener('assistant/test'));
  await pressButton(page, '¿A qué hora abren?');
  await captureWhenVisible(page, 'Reintentar', 'assistant-test-failed');
});

test('deleted records', async ({ page }) => {
  await openApp(page, await logInToDemo());
  const linkPrefixes = {
    contact: 'contact',
    deal: 'deals',
    appointment: 'appointments',
    campaign: 'campaigns',
  };
  for (const [name, linkPrefix] of Object.entries(linkPrefixes)) {
    await openLink(page, `${linkPrefix}/${MISSING_ID}`);
    await captureWhenVisible(page, 'ya no existe', `${name}-deleted`);
    await pressButton(page, 'Volver');
  }
});
