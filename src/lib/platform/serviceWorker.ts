import { Platform } from 'react-native';

async function activateNewRelease(signal: AbortSignal): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const registration = await navigator.serviceWorker.ready;
  const currentWorker = registration.active;
  if (!currentWorker) return;

  // The new worker has deleted this release's files, so every open tab has to load the new one.
  currentWorker.onstatechange = () => {
    if (currentWorker.state === 'redundant') window.location.reload();
  };
  function activateWaitingWorker(): void {
    if (!signal.aborted) registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }
  function watchInstallation(): void {
    registration.installing?.addEventListener('statechange', activateWaitingWorker, { signal });
  }

  activateWaitingWorker();
  watchInstallation();
  registration.addEventListener('updatefound', watchInstallation, { signal });
  if (navigator.onLine) await registration.update();
}

/**
 * Caches the web build for offline use. Until the returned function is called, it also reloads
 * into any new release, so call it where a reload interrupts nothing.
 */
export function allowWebUpdates(): () => void {
  const controller = new AbortController();
  if (Platform.OS === 'web' && !__DEV__ && 'serviceWorker' in navigator) {
    // The server may be unreachable; the next call tries again.
    activateNewRelease(controller.signal).catch(() => undefined);
  }
  return () => controller.abort();
}
