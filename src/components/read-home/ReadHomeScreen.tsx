import type { ReactNode } from 'react';

import { usePhotoImport } from '../../hooks/capture/usePhotoImport';
import { useStudent } from '../../hooks/useStudent';
import { ImportProgress } from '../capture/ImportProgress';
import { ReaderHeader } from '../profile/ReaderHeader';
import { Screen } from '../Screen';
import { PageList } from './PageList';
import { SourceButtons } from './SourceButtons';

export function ReadHomeScreen(): ReactNode {
  const student = useStudent();
  const { isImporting, openPicker } = usePhotoImport('navigate');
  return (
    <>
      <Screen hasTabBar layout="fill" header={<ReaderHeader title={`Hello, ${student.name}`} />}>
        <PageList header={<SourceButtons onPhotosPress={openPicker} />} />
      </Screen>
      {isImporting && <ImportProgress />}
    </>
  );
}
