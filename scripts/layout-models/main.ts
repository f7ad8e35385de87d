import { generatePage, type TrainingPage } from './generatePage';
import { trainModels } from './trainModels';

const PAGE_COUNT = 750;

const pages: TrainingPage[] = [];
for (let seed = 0; seed < PAGE_COUNT; seed++) pages.push(await generatePage(seed));
await trainModels(pages);
