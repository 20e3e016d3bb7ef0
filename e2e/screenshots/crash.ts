import { findConversation, logInToDemo, openApp, openLink, test } from '../support';
import { captureWhenVisible } from '../support/controls';

test('crash-screen', async ({ page }) => {
  const owner = await logInToDemo();
  const conversation = await findConversation(owner, 'Diego Torres');
  await openApp(page, owner);
  // Every screen that formats a time now throws while rendering, which React logs.
  await page.evaluate(() => {
    console.error = () => undefined;
    Date.prototype.getUTCHours = () => {
      throw new Error('Scripted render failure');
    };
  });

  await openLink(page, `chat/${conversation.id}`);

  await captureWhenVisible(page, 'Salir de esta pantalla', 'crash-default');
});
