import { subDays } from 'date-fns';

import { formatIsoDate } from '../../src/lib/reports/dateRange';
import { addTestProfile } from '../support/addTestProfile';
import { logTestWord } from '../support/logTestWord';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, FAILED_REQUEST_PATTERN, test } from './support/fixtures';
import { getButton, launchAsReader, openSettings, passGate, tapButton } from './support/navigation';
import { seedRecords } from './support/storage';
import { setPageVisibility } from './support/visibility';

function getJobRow(page) {
  return page.getByRole('group', { name: 'Mia · 3 words' });
}

async function sendReport(page, email) {
  await page.getByLabel('Teacher email').fill(email);
  await tapButton(page, 'Send now');
}

test.beforeEach(async ({ page }) => {
  await seedRecords(page, ({ database, controls }) => {
    const omar = addTestProfile(database, { name: 'Omar' });
    const mia = addTestProfile(database);
    logTestWord(database, mia.id, 'replied', 'reply');
    logTestWord(database, mia.id, 'night');
    logTestWord(database, mia.id, 'bright');
    controls.currentTime = subDays(new Date(), 20);
    logTestWord(database, omar.id, 'castle');
  });
  await launchAsReader(page);
  await openSettings(page);
  await tapButton(page, 'Reports');
});

test.afterEach(({ backend }) => backend.setFaultInjector(null));

test('a report goes from sending to sent, and the email lists the three lemmas', async ({
  page,
  backend,
}) => {
  const heldRoute = new Promise((resolve) => page.route('/reports', resolve, { times: 1 }));
  await sendReport(page, ' Teacher@School.TEST ');
  await expect(getJobRow(page)).toContainText('Sending');
  await (await heldRoute).continue();
  await expect(getJobRow(page)).toContainText('Sent');
  await expectNoAxeViolations(page);

  expect(backend.getMails('teacher@school.test')).toMatchObject([
    {
      subject: expect.stringMatching(/^Hard words for Mia, \d/),
      text: expect.stringMatching(/met as replied.*igh: night, bright.*bright\nnight\nreply/s),
    },
  ]);
  await page.reload();
  await passGate(page);
  await expect(page.getByLabel('Teacher email')).toHaveValue('teacher@school.test');
  await expect(getJobRow(page)).toContainText('Sent');
});

test('offline, a report stays queued, and it sends when back online', async ({
  page,
  context,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  await expect(getButton(page, 'Send now')).toBeVisible();
  await context.setOffline(true);
  await sendReport(page, 'offline@school.test');
  await expect(getJobRow(page)).toContainText(/Sends when you are back online.*Queued/);
  await expectNoAxeViolations(page);
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Reports')).toHaveAccessibleDescription('1 queued');
  await tapButton(page, 'Reports');
  expect(backend.getMails('offline@school.test')).toHaveLength(0);

  await context.setOffline(false);
  await expect(getJobRow(page)).toContainText('Sent');
  expect(backend.getMails('offline@school.test')).toHaveLength(1);
});

test('a double tap on Send now sends one email', async ({ page, backend }) => {
  await page.getByLabel('Teacher email').fill('double@school.test');
  await getButton(page, 'Send now').dblclick();
  await expect(getJobRow(page)).toContainText(['Sent']);
  expect(backend.getMails('double@school.test')).toHaveLength(1);
});

test('a report whose response is lost in a reload resumes at launch and arrives once', async ({
  page,
  backend,
}) => {
  await page.route('/reports', (route) => route.fetch(), { times: 1 });
  await sendReport(page, 'reload@school.test');
  await expect.poll(() => backend.getMails('reload@school.test')).toHaveLength(1);

  await page.reload();
  await passGate(page);
  await expect(getJobRow(page)).toContainText('Sent');
  expect(backend.getMails('reload@school.test')).toHaveLength(1);
});

test('a refused address fails with its cause, and Retry sends the report', async ({
  page,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  backend.setFaultInjector((command) => (command === 'RCPT TO' ? 550 : undefined));
  await sendReport(page, 'refused@school.test');
  await expect(getJobRow(page)).toContainText('Failed: the mail server refused this email address');
  await expectNoAxeViolations(page);

  backend.setFaultInjector(null);
  await tapButton(page, 'Retry');
  await expect(getJobRow(page)).toContainText('Sent');
  expect(backend.getMails('refused@school.test')).toHaveLength(1);
});

test('an SMTP outage requeues a report, and foregrounding sends it once it is due', async ({
  page,
  backend,
  allowConsoleError,
}) => {
  allowConsoleError(FAILED_REQUEST_PATTERN);
  backend.setFaultInjector(() => 451);
  await sendReport(page, 'outage@school.test');
  await expect(getJobRow(page)).toContainText(/Trying again at \d\d:\d\d: the mail server.*Queued/);

  backend.setFaultInjector(null);
  await setPageVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 61_000);
  await setPageVisibility(page, 'visible');
  await expect.poll(() => backend.getMails('outage@school.test')).toHaveLength(1);
});

test('an invalid email, an empty period and an invalid range each say why nothing is sent', async ({
  page,
}) => {
  await sendReport(page, 'teacher@school');
  await expect(page.getByRole('alert')).toContainText('Enter one email address');
  await page.getByLabel('Teacher email').fill('form@school.test');

  await tapButton(page, 'Reader');
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Omar' }).tap();
  await expect(page.getByText('No hard words in this period')).toBeVisible();
  await expect(getButton(page, 'Send now')).toBeDisabled();
  await page.getByRole('radio', { name: '30 days' }).tap();
  await expect(page.getByRole('group', { name: 'castle' })).toContainText('1×');

  await page.getByRole('radio', { name: 'Dates' }).tap();
  for (const [from, message] of [
    [formatIsoDate(subDays(new Date(), 120)), 'Choose a period of at most 90 days.'],
    ['9999-01-01', 'The first date is after the last date.'],
    ['', 'Enter the first date.'],
  ]) {
    await page.getByLabel('From', { exact: true }).fill(from);
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await expectNoAxeViolations(page);
  await expect(page.getByRole('heading', { name: 'History' })).toBeHidden();
});
