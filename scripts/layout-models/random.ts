import { randomLcg } from 'd3-random';

export interface Random {
  getNumber(minimum: number, maximum: number): number;
  /** Uniform in the logarithm, for sizes that span several octaves. */
  getMagnitude(minimum: number, maximum: number): number;
  /** From `minimum` to `maximum` inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  getItem<Item>(items: readonly Item[]): Item;
}

/** Knuth's multiplicative hash, which keeps consecutive seeds from starting alike. */
const SEED_MULTIPLIER = 2_654_435_761;

export function createRandom(seed: number): Random {
  const getFraction = randomLcg((Math.imul(seed + 1, SEED_MULTIPLIER) >>> 0) / 2 ** 32);
  const getNumber = (minimum: number, maximum: number): number =>
    minimum + getFraction() * (maximum - minimum);
  return {
    getNumber,
    getMagnitude: (minimum, maximum) => minimum * (maximum / minimum) ** getFraction(),
    getInteger: (minimum, maximum) => Math.floor(getNumber(minimum, maximum + 1)),
    getBoolean: (probability) => getFraction() < probability,
    getItem: (items) => items[Math.floor(getNumber(0, items.length))],
  };
}

/** Returns a CSS color of any hue with a lightness, in percent, in the given range. */
export function generateColor(random: Random, minLightness: number, maxLightness: number): string {
  const lightness = random.getInteger(minLightness, maxLightness);
  return `hsl(${random.getInteger(0, 359)},${random.getInteger(0, 80)}%,${lightness}%)`;
}
