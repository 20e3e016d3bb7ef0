import { captureScreen, logInToDemo, openApp, openTab, test } from '../support';

for (const role of ['owner', 'agent'] as const) {
  test(`more-${role}`, async ({ page }) => {
    await openApp(page, await logInToDemo(role));
    await openTab(page, 'Más');
    await captureScreen(page, `more-${role}`);
  });
}
