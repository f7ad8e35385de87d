import { queueMissingWord } from '../../src/lib/store/missingWords';
import { addTestProfile } from '../support/addTestProfile';
import { MISSING_WORDS_EMAIL } from '../support/startTestBackend';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, FAILED_REQUEST_PATTERN, test } from './support/fixtures';
import {
  getButton,
  launchAsReader,
  openSettings,
  startWithReader,
  tapButton,
  tapDialogButton,
} from './support/navigation';
import { seedRecords } from './support/storage';

function getWordMails(backend, word) {
  return backend.getMails(MISSING_WORDS_EMAIL).filter(({ text }) => text.includes(word));
}

async function openQueue(page, words) {
  await seedRecords(page, ({ database }) => {
    const { id } = addTestProfile(database);
    for (const word of words) queueMissingWord(database, id, word);
  });
  await launchAsReader(page);
  await openSettings(page);
  await expect(getButton(page, 'Missing words')).toHaveAccessibleDescription(`${words.length}`);
  await tapButton(page, 'Missing words');
  await expect(getButton(page, 'Send')).toBeVisible();
}

test('Tell a grown-up adds an unknown word to the queue, and only Send mails it', async ({
  page,
  backend,
}) => {
  await startWithReader(page);
  await tapButton(page, 'Type');
  await expect(getButton(page, 'Go')).toBeVisible();
  await page.keyboard.type('zorblat\n');
  await expect(page.getByText("I don't know this word yet")).toBeVisible();
  await tapButton(page, 'Tell a grown-up');

  await launchAsReader(page);
  await openSettings(page);
  await tapButton(page, 'Missing words');
  const row = page.getByRole('group', { name: 'zorblat' });
  await expect(row).toContainText('Mia');
  expect(getWordMails(backend, 'zorblat')).toHaveLength(0);

  await tapButton(page, 'Send');
  await expect(row).toContainText('Sent');
  expect(getWordMails(backend, 'zorblat')).toMatchObject([{ subject: 'Missing word: zorblat' }]);
});

test('missing words sent offline are mailed when back online', async ({
  page,
  context,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  await openQueue(page, ['snozzcumber', 'frobscottlé']);
  await context.setOffline(true);
  await tapButton(page, 'Send');
  await expect(page.getByText('Sends when you are back online')).toHaveCount(2);

  await context.setOffline(false);
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(2);
  expect(getWordMails(backend, 'snozzcumber')).toHaveLength(1);
  expect(getWordMails(backend, 'frobscottlé')).toHaveLength(1);
});

test('Remove confirms, and removing the last word shows the empty state', async ({ page }) => {
  await openQueue(page, ['asdfg']);
  await expectNoAxeViolations(page);
  await tapButton(page, 'Remove');
  await tapDialogButton(page, 'Cancel');
  await tapButton(page.getByRole('group', { name: 'asdfg' }), 'Remove');
  await tapDialogButton(page, 'Remove');
  await expect(page.getByText('No missing words')).toBeVisible();
  await expectNoAxeViolations(page);
});
