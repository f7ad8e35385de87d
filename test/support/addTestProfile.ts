import type { LocalDatabase } from '../../src/lib/store/localDatabase';
import {
  addProfile,
  getDefaultProfileFields,
  openProfileStore,
  type ProfileFields,
} from '../../src/lib/store/profiles';

export function addTestProfile(database: LocalDatabase, fields: Partial<ProfileFields> = {}) {
  const defaultFields = getDefaultProfileFields(openProfileStore(database).getValue());
  return addProfile(database, { ...defaultFields, name: 'Mia', ...fields })!;
}
