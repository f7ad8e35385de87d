import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { evaluateNetwork, type Network } from '../../src/lib/page/detection/models/network';
import { collectLetterSamples, collectSegmentSamples, collectSpaceSamples } from './collectSamples';
import type { TrainingPage } from './generatePage';
import { labelSegments } from './labelSegments';
import { type Sample, trainNetwork } from './trainNetwork';

const MODEL_DIRECTORY = join(import.meta.dirname, '../../src/lib/page/detection/models');
const HIDDEN_UNIT_COUNTS = { letter: 28, segment: 24, space: 24 };
const VALIDATION_FRACTION = 0.1;

function trainModel(name: keyof typeof HIDDEN_UNIT_COUNTS, samplesByPage: Sample[][]): Network {
  const validationPageCount = Math.ceil(VALIDATION_FRACTION * samplesByPage.length);
  const network = trainNetwork(
    samplesByPage.slice(validationPageCount).flat(),
    HIDDEN_UNIT_COUNTS[name],
  );
  writeFileSync(join(MODEL_DIRECTORY, `${name}.generated.json`), JSON.stringify(network));

  const samples = samplesByPage.slice(0, validationPageCount).flat();
  const errors = samples.filter(
    ({ features, isPositive }) => evaluateNetwork(network, [...features]) > 0 !== isPositive,
  );
  console.log(`${name}: ${errors.length} errors in ${samples.length} validation samples`);
  return network;
}

/** Trains and writes the three networks. The segment network takes the letter network's output. */
export async function trainModels(pages: TrainingPage[]): Promise<void> {
  const letterSamples: Sample[][] = [];
  const spaceSamples: Sample[][] = [];
  for (const page of pages) {
    const labeledSegments = await labelSegments(page);
    letterSamples.push(collectLetterSamples(labeledSegments));
    spaceSamples.push(await collectSpaceSamples(labeledSegments));
  }
  trainModel('space', spaceSamples);
  const letterNetwork = trainModel('letter', letterSamples);

  const segmentSamples: Sample[][] = [];
  for (const page of pages) {
    segmentSamples.push(await collectSegmentSamples(await labelSegments(page), letterNetwork));
  }
  trainModel('segment', segmentSamples);
}
