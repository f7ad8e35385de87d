import { type CardWord, type CardWordStore, openCardWordStore } from '../../lib/store/cardWords';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStoredValue';
import { useStudent } from '../useStudent';

export function useCardWords(): { store: CardWordStore; cardWords: CardWord[] } {
  const store = openCardWordStore(useServices().database, useStudent().id);
  return { store, cardWords: useStoredValue(store) };
}
