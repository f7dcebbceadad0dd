/** The editors' command, `npm run content`. docs/editors.md is its manual. */

import { availableParallelism } from 'node:os';
import { Command, InvalidArgumentError } from 'commander';
import { SetupError } from '../config/SetupError.js';
import { ContentError } from './ContentError.js';
import { createReporter } from './createReporter.js';
import { importGeodata } from './import/importGeodata.js';
import { inspectGpx } from './inspectGpx.js';
import { openEditorsConfig } from './openEditorsConfig.js';
import { publishRegions } from './regions/publishRegions.js';

// One region has too little to draw for more workers to be worth their memory.
const MAX_WORKERS_FOR_NAMED = 4;

function parseCount(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('It must be a whole number from 1.');
  return Number(text);
}

async function runImport(files, { terrain, water, date }) {
  const { databaseUrl, storageDir } = await openEditorsConfig();
  const report = createReporter();
  const sources = { files, terrainDir: terrain, waterFile: water, dataDate: date };
  const { dataDate } = await importGeodata({ databaseUrl, storageDir, ...sources, report });
  report(`Imported the data of ${dataDate}`);
}

async function runPublish(regionIds, { all = false, force, jobs }) {
  const isNamed = regionIds.length > 0;
  if (all === isNamed) throw new ContentError('Either name the regions to publish, or give --all.');

  const { databaseUrl, storageDir, contentDir } = await openEditorsConfig();
  const cores = availableParallelism();
  const { published, withoutData, refused } = await publishRegions({
    databaseUrl,
    storageDir,
    contentDir,
    regionIds: all ? undefined : regionIds,
    isForced: force,
    workerCount: Math.min(cores, jobs ?? (all ? cores : MAX_WORKERS_FOR_NAMED)),
    report: createReporter(),
  });

  const leftOut = refused.map(({ regionId, reason }) => `Left out ${regionId}: ${reason}`);
  if (withoutData.length > 0) {
    leftOut.unshift(`Left out, with no data in the import: ${withoutData.sort().join(', ')}`);
  }
  const summary = [...leftOut, `Regions published: ${published.length}`].join('\n');
  // An import seldom reaches every region, so with --all those without data are no failure.
  const isMissingData = all ? published.length === 0 : withoutData.length > 0;
  if (refused.length > 0 || isMissingData) throw new ContentError(summary);
  console.log(summary);
}

async function runInspect(file) {
  console.log(JSON.stringify(await inspectGpx(file), null, 2));
}

const program = new Command('npm run content --').showHelpAfterError();

program
  .command('import')
  .description('replace the geodata: map, places and routing graph')
  .argument('<files...>', 'OpenStreetMap extracts (.osm.pbf)')
  .requiredOption('--terrain <dir>', 'a folder of SRTM .hgt tiles')
  .option('--water <file>', 'OpenStreetMap’s water-polygons shapefile, for the sea')
  .option('--date <YYYY-MM-DD>', 'the date of the data, if the extracts do not state it')
  .action(runImport);

program
  .command('publish')
  .description('build regions’ packages and catalogue entries')
  .argument('[regionIds...]', 'ids from regions.json')
  .option('--all', 'every region that the import reaches')
  .option('--force', 'even if an update covers much less than the published version')
  .option('--jobs <count>', 'how many cores draw tiles', parseCount)
  .action(runPublish);

program
  .command('inspect')
  .description('print what the app makes of a GPX file')
  .argument('<file>', 'a GPX file')
  .action(runInspect);

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, as on a full disk, explains itself too.
  const isExplained = error instanceof ContentError || error instanceof SetupError || error.syscall;
  if (!isExplained) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
