/** The probability of each of several strings. The sum is at most 1. */
export type Distribution = Map<string, number>;

export function addProbability(distribution: Distribution, key: string, probability: number): void {
  distribution.set(key, (distribution.get(key) ?? 0) + probability);
}

/** Returns the entries of `distribution`, the most probable first. */
export function sortByProbability(distribution: Distribution): [string, number][] {
  return [...distribution].sort((first, second) => second[1] - first[1]);
}
