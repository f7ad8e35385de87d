import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';

import { importPage } from '../../lib/images/importPage';
import { useServices } from '../useServices';
import { useStudent } from '../useStudent';
import { usePageErrorNotice } from './usePageErrorNotice';

export function usePhotoImport(): () => void {
  const services = useServices();
  const studentId = useStudent().id;
  const displayPageError = usePageErrorNotice();

  async function importPhoto(): Promise<void> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets) return;
    const page = await importPage(services, { studentId, source: 'library', uri: assets[0].uri });
    router.navigate(`/page/${page.id}`);
  }

  return () => void importPhoto().catch(displayPageError);
}
