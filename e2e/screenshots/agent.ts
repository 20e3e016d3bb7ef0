/** The tabs as an agent sees them. */
import type { Page } from '@playwright/test';
import {
  captureScreen,
  createAgent,
  expect,
  logInToDemo,
  openApp,
  openTab,
  test,
  type TestAccount,
} from '../support';

const TAB_NAMES = {
  inbox: 'Bandeja',
  contacts: 'Contactos',
  pipeline: 'Ventas',
  calendar: 'Agenda',
  more: 'Más',
};

async function captureTabs(page: Page, agent: TestAccount, state: string): Promise<void> {
  await openApp(page, agent);
  for (const [screenName, tabName] of Object.entries(TAB_NAMES)) {
    await openTab(page, tabName);
    await expect(page.getByRole('progressbar', { name: 'Cargando' })).toHaveCount(0);
    await captureScreen(page, `${screenName}-${state}`);
  }
}

test('agent-tabs', async ({ page }) => {
  await captureTabs(page, await logInToDemo('agent'), 'agent');
});

test('agent-tabs with the restriction', async ({ page }) => {
  const owner = await logInToDemo();
  await owner.patch('/workspaces/current', { restrictAgents: true });
  try {
    await captureTabs(page, await logInToDemo('agent'), 'restricted-agent');
  } finally {
    await owner.patch('/workspaces/current', { restrictAgents: false });
  }
});

test('agent-tabs with the restriction in a new workspace', async ({ page, owner }) => {
  await owner.patch('/workspaces/current', { restrictAgents: true });
  await captureTabs(page, await createAgent(owner), 'restricted-agent-empty');
});
