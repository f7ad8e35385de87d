import { openProfileStore } from '../../src/lib/store/profiles';
import { addTestProfile } from '../support/addTestProfile';
import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  getButton,
  launchAsReader,
  openSettings,
  passGate,
  startWithReader,
  tapButton,
  tapDialogButton,
} from './support/navigation';
import { readRecords, seedRecords } from './support/storage';

test('a fresh install shows the empty state, and adding Mia through the gate shows her tile', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('Ask a grown-up to add a reader')).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'Add');
  await expectNoAxeViolations(page);
  await passGate(page);
  await page.getByLabel('Name').fill('  Mia ');
  await tapButton(page, 'Save');

  await expect(getButton(page, 'Mia')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Mia')).toBeVisible();
  await expectNoAxeViolations(page);
  const [profile] = openProfileStore((await readRecords(page)).database).getValue();
  expect(profile).toMatchObject({
    name: 'Mia',
    phonicsModel: 'blended',
    keyboardLayout: 'qwerty',
    speechRate: 0.8,
    phonogramsAsUnit: true,
    trackerColor: profile.cardColor,
    trackerOpacity: 0.85,
    trackerHeight: 56,
  });
});

test('the editor saves every profile field and previews the tracker', async ({ page }) => {
  await startWithReader(page);
  await openSettings(page);
  await expectNoAxeViolations(page);
  await tapButton(page, 'Mia');
  await expectNoAxeViolations(page);

  const getRadio = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });
  await page.getByLabel('Name').fill('美亜');
  await getRadio('Card colour', 'Mint').tap();
  await getRadio('Phonics model', 'Analytic').tap();
  await getRadio('Keyboard', 'ABC').tap();
  await page.getByRole('switch', { name: 'Phonograms as unit' }).tap();
  await page.getByRole('slider', { name: 'Speech rate' }).press('Home');
  await page.getByRole('slider', { name: 'Opacity' }).fill('0.5');
  await page.getByRole('slider', { name: 'Height' }).press('End');
  await getRadio('Tracker colour', 'Coral').tap();
  const preview = page.getByTestId('tracker-preview');
  await expect(preview).toHaveCSS('background-color', 'rgb(255, 173, 163)');
  await expect(preview).toHaveCSS('opacity', '0.5');
  await expect(preview).toHaveCSS('height', '80px');
  await tapButton(page, 'Save');

  await expect(getButton(page, '美亜')).toHaveAccessibleDescription('Analytic · ABC');
  expect(openProfileStore((await readRecords(page)).database).getValue()).toMatchObject([
    {
      cardColor: '#B4EDB9',
      phonogramsAsUnit: false,
      speechRate: 0.3,
      trackerColor: '#FFADA3',
      trackerOpacity: 0.5,
      trackerHeight: 80,
    },
  ]);
});

test('an empty or over-long name is refused with its cause', async ({ page }) => {
  await page.goto('/settings/profile');
  await passGate(page);
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await page.getByLabel('Name').fill('x'.repeat(21));
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('A name can have up to 20 characters.');
  await expect(page.getByLabel('Name')).toHaveValue('x'.repeat(21));
});

for (const exit of ['Close', 'browser Back']) {
  test(`leaving the editor by ${exit} with unsaved changes asks first`, async ({ page }) => {
    const leaveEditor = () => (exit === 'Close' ? tapButton(page, 'Close') : page.goBack());
    await startWithReader(page);
    await openSettings(page);
    await tapButton(page, 'Mia');
    await page.getByLabel('Name').fill('Maya');

    await leaveEditor();
    await expectNoAxeViolations(page);
    await tapDialogButton(page, 'Keep editing');
    await expect(page.getByLabel('Name')).toHaveValue('Maya');
    await leaveEditor();
    await tapDialogButton(page, 'Discard');
    await expect(getButton(page, 'Mia')).toBeVisible();
  });
}

test('the avatar returns to a picker that holds a class of 35, which Settings lists last', async ({
  page,
}) => {
  await seedRecords(page, ({ database }) => {
    for (let index = 1; index <= 35; index++) addTestProfile(database, { name: `Reader ${index}` });
  });
  await launchAsReader(page, 'Reader 1');
  await tapButton(page, 'Change reader');
  await tapButton(page, 'Reader 35');
  await expect(page.getByRole('heading', { name: 'Hello, Reader 35' })).toBeVisible();
  await openSettings(page);
  await expect(getButton(page, 'Reports')).toBeInViewport();
});

test('deleting another profile stays in Settings, and deleting the active one opens the picker', async ({
  page,
}) => {
  await seedRecords(page, ({ database }) => {
    for (const name of ['Mia', 'Omar', 'Ben']) addTestProfile(database, { name });
  });
  await launchAsReader(page);
  await openSettings(page);
  for (const name of ['Omar', 'Mia']) {
    await tapButton(page, name);
    await tapButton(page, 'Delete profile');
    await tapDialogButton(page, 'Delete');
  }
  await expect(page.getByRole('heading', { name: 'Who is reading?' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Ben/, /Add/]);
});
