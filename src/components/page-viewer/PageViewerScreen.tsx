import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenPage } from '../../hooks/page-viewer/useOpenPage';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStudent } from '../../hooks/useStudent';
import { openPageStore, type PageCapture } from '../../lib/store/pages';
import { ProblemScreen } from '../ProblemScreen';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { PageViewer } from './PageViewer';

function UnavailablePage(problem: { title: string; message: string }): ReactNode {
  return <ProblemScreen header={<ScreenHeader exitButton="back" />} icon="image" {...problem} />;
}

function PageLoader({ record }: { record: PageCapture }): ReactNode {
  const page = useOpenPage(record);
  if (page === 'loading') return <Screen layout="fill">{null}</Screen>;
  if (page === 'missing') {
    return (
      <UnavailablePage
        title="The picture of this page is gone"
        message="Go back and take a new one."
      />
    );
  }
  return <PageViewer key={page.record.localUri} page={page} />;
}

export function PageViewerScreen(): ReactNode {
  const { pageId } = useLocalSearchParams<{ pageId: string }>();
  const records = useStoredValue(openPageStore(useServices().database, useStudent().id));
  const record = records.find(({ id }) => id === pageId);
  return record ? (
    <PageLoader key={record.id} record={record} />
  ) : (
    <UnavailablePage title="I can’t find this page" message="Go back and choose another one." />
  );
}
