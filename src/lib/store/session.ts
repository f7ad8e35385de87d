import { createStore } from 'zustand/vanilla';

interface SessionState {
  activeStudentId: string | null;
  isGateOpen: boolean;
}

/** In memory only: every launch starts at the profile picker, with the adult gate locked. */
export const sessionStore = createStore<SessionState>(() => ({
  activeStudentId: null,
  isGateOpen: false,
}));

export function setActiveStudentId(activeStudentId: string | null): void {
  sessionStore.setState({ activeStudentId });
}

export function openGate(): void {
  sessionStore.setState({ isGateOpen: true });
}

export function lockGate(): void {
  sessionStore.setState({ isGateOpen: false });
}
