import { type Network, toProbability } from '../../src/lib/page/detection/models/network';
import { getMean, getSum } from '../../src/lib/page/statistics';
import { createRandom } from './random';

export interface Sample {
  features: Float32Array;
  isPositive: boolean;
}

interface FeatureDistribution {
  mean: number;
  deviation: number;
}

const STEP_COUNT = 5_000_000;
const INITIAL_LEARNING_RATE = 0.006;
const WEIGHT_DECAY = 1.5e-4;
const INITIAL_WEIGHT_RANGE = 0.2;
const SIGNIFICANT_DIGITS = 4;

function getDistributions(samples: Sample[]): FeatureDistribution[] {
  return Array.from(samples[0].features, (_, index) => {
    const values = samples.map(({ features }) => features[index]);
    const mean = getMean(values);
    if (!Number.isFinite(mean)) throw new RangeError(`feature ${index} has a mean of ${mean}`);
    return { mean, deviation: Math.sqrt(getMean(values.map((value) => (value - mean) ** 2))) };
  });
}

/** One step of stochastic gradient descent on the cross-entropy. */
function applyGradient(
  network: Network,
  inputs: Float32Array,
  isPositive: boolean,
  learningRate: number,
): void {
  let logit = network.outputBias;
  const activations = network.hiddenUnits.map(({ weights, bias, outputWeight }) => {
    let sum = bias;
    for (let index = 0; index < inputs.length; index++) sum += weights[index] * inputs[index];
    logit += outputWeight * Math.max(0, sum);
    return sum;
  });
  const step = learningRate * (Number(isPositive) - toProbability(logit));
  const retention = 1 - learningRate * WEIGHT_DECAY;
  network.outputBias += step;
  network.hiddenUnits.forEach((unit, unitIndex) => {
    if (activations[unitIndex] <= 0) return;
    const { weights } = unit;
    const unitStep = step * unit.outputWeight;
    for (let index = 0; index < inputs.length; index++) {
      weights[index] = retention * weights[index] + unitStep * inputs[index];
    }
    unit.bias += unitStep;
    unit.outputWeight = retention * unit.outputWeight + step * activations[unitIndex];
  });
}

function roundWeight(weight: number): number {
  return Number(weight.toPrecision(SIGNIFICANT_DIGITS));
}

/** Returns the equivalent of `network` that takes features without standardization. */
function foldStandardization(network: Network, distributions: FeatureDistribution[]): Network {
  const hiddenUnits = network.hiddenUnits.map((unit) => {
    const weights = unit.weights.map((weight, index) =>
      roundWeight(weight / distributions[index].deviation),
    );
    const bias =
      unit.bias - getSum(weights.map((weight, index) => weight * distributions[index].mean));
    return { weights, bias: roundWeight(bias), outputWeight: roundWeight(unit.outputWeight) };
  });
  return { hiddenUnits, outputBias: roundWeight(network.outputBias) };
}

/** Fits a network to `samples`. The result is deterministic. */
export function trainNetwork(samples: Sample[], hiddenUnitCount: number): Network {
  const random = createRandom(0);
  const generateWeight = (): number =>
    random.getNumber(-INITIAL_WEIGHT_RANGE, INITIAL_WEIGHT_RANGE);
  const distributions = getDistributions(samples);
  const network: Network = {
    hiddenUnits: Array.from({ length: hiddenUnitCount }, () => ({
      weights: distributions.map(generateWeight),
      bias: 0,
      outputWeight: generateWeight(),
    })),
    outputBias: 0,
  };
  const inputs = new Float32Array(distributions.length);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const { features, isPositive } = random.getItem(samples);
    distributions.forEach(
      ({ mean, deviation }, index) => (inputs[index] = (features[index] - mean) / deviation),
    );
    applyGradient(
      network,
      inputs,
      isPositive,
      INITIAL_LEARNING_RATE * (1 - stepIndex / STEP_COUNT),
    );
  }
  return foldStandardization(network, distributions);
}
