import type { CardWord } from '../../lib/store/cardWords';
import { openDialog } from '../../lib/store/dialog';

export function confirmRemoval({ displayWord }: CardWord, message: string): Promise<boolean> {
  return openDialog({
    title: `Remove “${displayWord}”?`,
    message,
    confirmLabel: 'Remove',
    confirmIcon: 'trash-2',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}
