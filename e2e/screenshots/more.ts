import { captureScreen, logInToDemo, openApp, openTab, test } from '../support';

test('more-owner', async ({ page }) => {
  await openApp(page, await logInToDemo());
  await openTab(page, 'Más');
  await captureScreen(page, 'more-owner');
});
