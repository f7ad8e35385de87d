import { expectNoAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { startWithReader, tapButton } from './support/navigation';

test('a screen that crashes says so, and Try again returns to the readers', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/injected render failure/);
  await startWithReader(page);
  await page.evaluate(() => {
    const { setAttribute } = Element.prototype;
    Element.prototype.setAttribute = function (name, value) {
      if (value === 'typed-word') throw new Error('injected render failure');
      setAttribute.call(this, name, value);
    };
  });

  await tapButton(page, 'Type');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectNoAxeViolations(page);
  await tapButton(page, 'Try again');
  await tapButton(page, 'Mia');
  await expect(page.getByRole('heading', { name: 'Hello, Mia' })).toBeVisible();
});
