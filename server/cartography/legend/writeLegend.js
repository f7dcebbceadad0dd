// npm run legend
// Redraws the pictures of the app's legend. Run it after changing the cycle map's style.
import { writeFile } from 'node:fs/promises';
import { drawSample } from './drawSample.js';
import { LEGEND_FILE } from './legendFile.js';
import { SAMPLES_BY_SECTION } from './samples.js';

const pictures = {};
for (const [section, samples] of Object.entries(SAMPLES_BY_SECTION)) {
  pictures[section] = {};
  for (const [entry, sample] of Object.entries(samples)) {
    const png = await drawSample(sample);
    pictures[section][entry] = `data:image/png;base64,${png.toString('base64')}`;
  }
}
await writeFile(LEGEND_FILE, `${JSON.stringify(pictures, null, 2)}\n`);
