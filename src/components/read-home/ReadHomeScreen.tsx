import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhotoImport } from '../../hooks/capture/usePhotoImport';
import { useStudent } from '../../hooks/useStudent';
import { Button } from '../Button';
import { ReaderHeader } from '../profile/ReaderHeader';
import { Screen } from '../Screen';

export function ReadHomeScreen(): ReactNode {
  const student = useStudent();
  const importPhoto = usePhotoImport();
  return (
    <Screen hasTabBar header={<ReaderHeader title={`Hello, ${student.name}`} />}>
      <Button label="Camera" icon="camera" onPress={() => router.navigate('/camera')} />
      <Button label="Photos" icon="image" onPress={importPhoto} />
      <Button label="Type" icon="type" onPress={() => router.navigate('/type')} />
    </Screen>
  );
}
