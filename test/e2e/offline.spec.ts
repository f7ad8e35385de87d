import { execFileSync } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, startWebBackend, test as baseTest, WEB_DIRECTORY } from './support/fixtures';
import { importSamplePage } from './support/importPage';
import { getButton, launchAsReader, startWithReader, tapButton } from './support/navigation';
import { openTypeScreen, submitWord } from './support/soundOut';

interface Deployment {
  url: string;
  webDirectory: string;
  close: () => Promise<void>;
}

// Each test has a server and a copy of the build that it may stop or change.
const test = baseTest.extend<{ deployment: Deployment }>({
  serviceWorkers: 'allow',
  deployment: async ({ browserName }, provide, testInfo) => {
    const webDirectory = testInfo.outputPath(browserName);
    await cp(WEB_DIRECTORY, webDirectory, { recursive: true });
    const { url, close } = await startWebBackend(webDirectory);
    let closing: Promise<void> | undefined;
    const closeOnce = () => (closing ??= close());
    await provide({ url, webDirectory, close: closeOnce });
    await closeOnce();
  },
  baseURL: ({ deployment }, provide) => provide(deployment.url),
});

function waitForOfflineCache(page: Page) {
  const isControlled = () => page.evaluate(() => navigator.serviceWorker.controller !== null);
  return expect.poll(isControlled, { timeout: 60_000 }).toBe(true);
}

test('after one visit the app starts, opens a saved page and looks up words offline', async ({
  page,
  context,
  deployment,
}) => {
  await startWithReader(page);
  await importSamplePage(page);
  await waitForOfflineCache(page);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await deployment.close();
  await context.setOffline(true);
  await session.send('Network.clearBrowserCache');

  await launchAsReader(page);
  await tapButton(page, /^Page from Today/);
  await expect(page.getByTestId('page-image')).toBeVisible();
  await tapButton(page, 'Back');
  await openTypeScreen(page);
  for (const label of ['ap | ple', 'zig | zag']) {
    await submitWord(page, label.replace(' | ', ''));
    await expect(page.getByTestId('sound-out-word')).toHaveAccessibleName(label);
    await tapButton(page, 'Close');
  }
});

test('a new release is loaded at the profile picker, with the records intact', async ({
  page,
  deployment: { webDirectory },
}) => {
  await startWithReader(page);
  await waitForOfflineCache(page);
  const indexPath = join(webDirectory, 'index.html');
  await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('</title>', ' 2</title>'));
  execFileSync(process.execPath, [
    '--import=tsx',
    'scripts/web/generateServiceWorker.ts',
    webDirectory,
  ]);

  await tapButton(page, 'Change reader');

  await expect(page).toHaveTitle('Wordsill 2', { timeout: 60_000 });
  await expect(getButton(page, 'Mia')).toBeVisible();
});
