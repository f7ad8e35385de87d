import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import { deleteProfile } from '../../lib/images/deletion';
import { openDialog } from '../../lib/store/dialog';
import type { StudentProfile } from '../../lib/store/profiles';
import { Button } from '../Button';

export function DeleteProfileButton({ profile }: { profile: StudentProfile }): ReactNode {
  const services = useServices();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await openDialog({
      title: `Delete ${profile.name}?`,
      message:
        'This removes their pages, word card, hard words and reports from this device. It cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await deleteProfile(services, profile.id);
  }

  return (
    <Button
      label="Delete profile"
      icon="trash-2"
      variant="secondary"
      onPress={() => void confirmDeletion()}
    />
  );
}
