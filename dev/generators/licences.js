// Lists the licences of the libraries that the app ships with: node dev/generators/licences.js
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP_DIR, buildBundle } from '../phone/buildBundle.js';
import { licencesOf } from '../phone/licencesOf.js';

const outputDir = await mkdtemp(path.join(tmpdir(), 'radblatt-licences-'));
try {
  const android = await buildBundle({ platform: 'android', outputDir });
  const ios = await buildBundle({ platform: 'ios', outputDir });
  const licences = licencesOf([...android.sources, ...ios.sources]);
  const file = path.join(APP_DIR, 'src/screens/Licences/licences.json');
  await writeFile(file, `${JSON.stringify(licences, null, 2)}\n`);
} finally {
  await rm(outputDir, { recursive: true });
}
