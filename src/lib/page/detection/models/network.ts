/** A perceptron with one hidden layer of rectified linear units. */
export interface Network {
  hiddenUnits: { weights: number[]; bias: number; outputWeight: number }[];
  outputBias: number;
}

/** Returns the log-odds of the positive class. */
export function evaluateNetwork({ hiddenUnits, outputBias }: Network, features: number[]): number {
  const featureCount = features.length;
  if (featureCount !== hiddenUnits[0].weights.length) {
    throw new RangeError(
      `network takes ${hiddenUnits[0].weights.length} features, not ${featureCount}; run generate:layout-models`,
    );
  }
  let logit = outputBias;
  for (let unitIndex = 0; unitIndex < hiddenUnits.length; unitIndex++) {
    const { weights, bias, outputWeight } = hiddenUnits[unitIndex];
    let activation = bias;
    for (let index = 0; index < featureCount; index++)
      activation += weights[index] * features[index];
    if (activation > 0) logit += outputWeight * activation;
  }
  return logit;
}

export function toProbability(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
