import { router, useNavigation } from 'expo-router';

import { importPage, type ImportRequest } from '../../lib/images/importPage';
import { useServices } from '../useServices';
import { useStudent } from '../useStudent';
import { useExclusiveTask } from './useExclusiveTask';
import { usePageErrorNotice } from './usePageErrorNotice';

/** `replace` takes the current screen out of the history, so that Back returns to Read home. */
export type NavigationMethod = 'navigate' | 'replace';

interface PageImport {
  isImporting: boolean;
  /** Opens the new page, or says why there is none. Ignored while another import runs. */
  runImport: (request: Omit<ImportRequest, 'studentId'>) => Promise<void>;
}

export function usePageImport(navigationMethod: NavigationMethod): PageImport {
  const services = useServices();
  const studentId = useStudent().id;
  const navigation = useNavigation();
  const displayPageError = usePageErrorNotice();
  const { isRunning, runTask } = useExclusiveTask();

  return {
    isImporting: isRunning,
    runImport: (request) =>
      runTask(async () => {
        const page = await importPage(services, { ...request, studentId });
        if (navigation.isFocused()) router[navigationMethod](`/page/${page.id}`);
      }).catch(displayPageError),
  };
}
