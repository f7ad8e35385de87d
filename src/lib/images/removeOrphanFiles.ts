import type { LocalDatabase } from '../store/localDatabase';
import { getPageListKey, openPageStore } from '../store/pages';
import type { PersistedStore } from '../store/persistedStore';
import { openProfileStore, PROFILE_LIST_KEY } from '../store/profiles';
import { isKeyInTree, isQuarantineKey } from '../store/storageKeys';
import type { StorageServices } from './deletion';
import { getFileOwnerId, getPageFileNames, isStudentFile } from './pageFileNames';

/** How long an import, in this tab or another, may take between a file and its record. */
const RECORD_WRITE_TIMEOUT_MS = 5000;

function findOrphanFileNames(database: LocalDatabase, fileNames: string[]): string[] {
  // Reading a list is what detects that it is unreadable, so every read comes first.
  const profileStore = openProfileStore(database);
  profileStore.getValue();
  const owners = [...new Set(fileNames.map(getFileOwnerId))].map((studentId) => {
    const store = openPageStore(database, studentId);
    return { studentId, store, pages: store.getValue() };
  });
  const quarantineKeys = database.listKeys().filter(isQuarantineKey);

  function hasUnreadableRecords<Value>(store: PersistedStore<Value>, key: string): boolean {
    return store.isWriteProtected() || quarantineKeys.some((copyKey) => isKeyInTree(copyKey, key));
  }

  if (hasUnreadableRecords(profileStore, PROFILE_LIST_KEY)) return [];
  return owners.flatMap(({ studentId, store, pages }) => {
    if (hasUnreadableRecords(store, getPageListKey(studentId))) return [];
    const usedNames = new Set(pages.flatMap((page) => getPageFileNames(page.localUri)));
    return fileNames.filter((name) => isStudentFile(name, studentId) && !usedNames.has(name));
  });
}

/** Removes the files that no record refers to, unless an unreadable record might refer to them. */
export async function removeOrphanFiles({ database, pageImages }: StorageServices): Promise<void> {
  const fileNames = await pageImages.listFileNames();
  await new Promise((resolve) => setTimeout(resolve, RECORD_WRITE_TIMEOUT_MS));
  await pageImages.removeFiles(findOrphanFileNames(database, fileNames));
}
