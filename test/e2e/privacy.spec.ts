import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openSettings, startWithReader, tapButton } from './support/navigation';

test('Privacy and credits says what leaves the device, and opens a notice', async ({ page }) => {
  await startWithReader(page);
  await openSettings(page);
  await tapButton(page, 'Privacy and credits');
  await expect(page.getByText('The picture inside the Word Window')).toBeVisible();
  await tapButton(page, /^CMU Pronouncing Dictionary/);
  await expect(page.getByText(/Copyright .* Carnegie Mellon University/)).toBeVisible();
  await expectNoAxeViolations(page);
});
