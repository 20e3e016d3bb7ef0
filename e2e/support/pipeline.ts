import { expect, type Page } from '@playwright/test';
import type { Contact, Deal, DealCreate, Stage, StagePage } from '@/api/generated';
import type { TestAccount } from './accounts';
import { getCenter, startTouch } from './drag';

export async function findStage(account: TestAccount, name: string): Promise<Stage> {
  const stage = (await account.get<StagePage>('/stages')).items.find(item => item.name === name);
  if (!stage) {
    throw new Error(`The workspace has no stage named ${name}`);
  }
  return stage;
}

/** Creates a deal in the stage `stageName`, with a contact of its own. */
export async function createDeal(
  account: TestAccount,
  stageName: string,
  fields: Partial<DealCreate> = {},
): Promise<Deal> {
  const contact = await account.post<Contact>('/contacts', { name: 'Natalia Bernal' });
  const stage = await findStage(account, stageName);
  const defaults = { title: 'Torta', amountCOP: 1_000_000 };
  return account.post('/deals', {
    ...defaults,
    contactId: contact.id,
    stageId: stage.id,
    ...fields,
  });
}

export function getColumn(page: Page, stageName: string) {
  return page.getByRole('group', { name: stageName });
}

/** Holds a finger on a card until it lifts. */
export async function liftCard(page: Page, title: string) {
  const card = page.getByRole('button', { name: title });
  await card.scrollIntoViewIfNeeded();
  const touch = await startTouch(page, await getCenter(card));
  await expect(page.getByTestId('drop-target-won')).toBeVisible();
  return touch;
}

export async function dragCardToWon(page: Page, title: string): Promise<void> {
  const touch = await liftCard(page, title);
  await touch.moveTo(await getCenter(page.getByTestId('drop-target-won')));
  await touch.release();
}
