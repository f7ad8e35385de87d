import { Platform } from 'react-native';

type ExitHandler = (resumeExit: () => void) => unknown;

/** Intercepts the browser controls that the router cannot. It does nothing on a phone. */
export interface ExitInterceptor {
  /**
   * Undoes the browser's Back and hands `onExit` a function that repeats it. Reloading or closing
   * the tab shows the browser's own prompt. Returns a function that ends the interception.
   */
  interceptExit(onExit: ExitHandler): () => void;
}

/** Must be called before the router mounts: `window` calls its listeners in the order added. */
export function createExitInterceptor(): ExitInterceptor {
  let interception: { url: string; onExit: ExitHandler } | null = null;
  if (Platform.OS !== 'web') return { interceptExit: () => () => undefined };

  window.addEventListener('beforeunload', (event) => {
    if (interception) event.preventDefault();
  });
  window.addEventListener('popstate', (event) => {
    if (!interception) return;
    event.stopImmediatePropagation();
    if (window.location.href === interception.url) interception.onExit(() => window.history.back());
    else window.history.forward();
  });

  return {
    interceptExit(onExit: ExitHandler): () => void {
      interception = { url: window.location.href, onExit };
      return () => {
        interception = null;
      };
    },
  };
}
