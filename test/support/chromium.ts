import which from 'which';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
};

/** Returns Playwright's launch options for the Chromium in `CHROMIUM_PATH` or on PATH. */
export function getChromiumLaunchOptions(extraArguments: string[] = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((command) => which.sync(command, { nothrow: true }))
      .find((path) => path !== null);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return { executablePath, args: ['--disable-quic', ...extraArguments] };
}
