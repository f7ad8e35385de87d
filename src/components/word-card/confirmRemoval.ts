import type { CardWord } from '../../lib/store/cardWords';
import { openDialog } from '../../lib/store/dialog';

export function confirmRemoval({ displayWord }: CardWord, message: string): Promise<boolean> {
  return openDialog({
    title: `Remove “${displayWord}”?`,
    message,
    confirmLabel: 'Remove',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}
