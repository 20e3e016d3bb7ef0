import { expect, type Page } from '@playwright/test';
import type { Session } from '@/state/sessionStore';
import type {} from '../../dev/preview/native/handle';
import type { TestAccount } from './accounts';

const SESSION_STORAGE_KEY = 'secure:session';
const ACCESS_TOKEN_TTL_MS = 15 * 60 * 1000;

/** Starts the app signed in as `account`. `page.reload()` then acts as a restart. */
export async function openApp(page: Page, account: TestAccount): Promise<void> {
  const { member, workspace, accessToken, refreshToken } = account.session;
  const session: Session = {
    member,
    workspace,
    tokens: { accessToken, refreshToken, expiresAt: Date.now() + ACCESS_TOKEN_TTL_MS },
  };
  await page.addInitScript(
    ([key, json]) => {
      if (window === window.top && !sessionStorage.getItem('hasStarted')) {
        sessionStorage.setItem('hasStarted', 'true');
        localStorage.setItem(key, json);
      }
    },
    [SESSION_STORAGE_KEY, JSON.stringify(session)] as const,
  );
  await page.goto('/');
  await expect(page.getByRole('button').first()).toBeVisible();
}

/** Opens the screen whose deep link is `alaorden://<path>`. */
export function openLink(page: Page, path: string): Promise<void> {
  return page.evaluate(url => window.alaordenPreview.openDeepLink(url), `alaorden://${path}`);
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openMoreEntry(page: Page, title: string): Promise<void> {
  await openTab(page, 'Más');
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** A string matches the start of the path after `/api`. */
function matchApiPath(path: string | RegExp): (url: URL) => boolean {
  return ({ pathname }) =>
    typeof path === 'string' ? pathname.startsWith(`/api${path}`) : path.test(pathname);
}

/** Leaves API requests that match `path` unanswered, for loading states. */
export async function stallRequests(page: Page, path: string | RegExp): Promise<void> {
  await page.route(matchApiPath(path), () => undefined);
}

/** Answers API requests that match `path` with 500, for error states. */
export async function failRequests(page: Page, path: string | RegExp): Promise<void> {
  await page.route(matchApiPath(path), route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Scripted failure' } }),
  );
}

/** Replaces `fields` in the server's responses to `path`, for states that are hard to arrange. */
export async function overrideResponses(
  page: Page,
  path: string | RegExp,
  fields: object,
): Promise<void> {
  await page.route(matchApiPath(path), async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...((await response.json()) as object), ...fields } });
  });
}

export function setOffline(page: Page, isOffline = true): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Restarts the app without network. Unlike a phone, the preview has to download its own code. */
export async function restartOffline(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    addEventListener('online', () => Reflect.deleteProperty(navigator, 'onLine'));
  });
  await page.route(matchApiPath('/'), route => route.abort());
  await setOffline(page, false);
  await page.reload();
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await setOffline(page);
  await page.unrouteAll();
}
