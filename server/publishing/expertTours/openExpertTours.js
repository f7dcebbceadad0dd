import path from 'node:path';
import { bboxContains } from '@radblatt/shared/geo/bbox.js';
import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { createRouteRepository } from '../../repositories/routeRepository.js';
import { createRouteService } from '../../services/routeService.js';
import { ContentError } from '../ContentError.js';
import { readGpxFile } from '../readGpxFile.js';
import { readTourFiles } from './readTourFiles.js';
import { routeThroughStops } from './routeThroughStops.js';
import { withHeights } from './withHeights.js';

const NOT_RIDDEN_NOTE = {
  de: 'Diese Tour wurde aus Kartendaten geplant und noch nicht abgefahren.',
  en: 'This tour was planned from map data and has not yet been ridden.',
};

/** Reads and checks the editors' tours. `forRegion` then builds one region's catalogue entries. */
export async function openExpertTours({ pool, terrain, contentDir, regionIds }) {
  const tours = await readTourFiles(contentDir, regionIds);
  const routeService = createRouteService({ routeRepository: createRouteRepository(pool) });

  async function forRegion(region, report) {
    const entries = [];
    for (const tour of tours.filter(({ regionId }) => regionId === region.id)) {
      const track = tour.stops
        ? await planTrack(routeService, tour, region)
        : withHeights(await readTrack(tour, region), terrain);
      if (track) entries.push(toCatalogueEntry(tour, track));
      else report(`left out "${tour.name}", which leaves the imported data`);
    }
    return entries;
  }

  return { forRegion };
}

async function planTrack(routeService, tour, region) {
  const stray = tour.stops.find(stop => !bboxContains(region.bbox, stop.position));
  if (stray) {
    throw new ContentError(
      `${tour.file}: ${stray.name} is outside ${region.id}. A position is [longitude, latitude].`,
    );
  }
  const track = await routeThroughStops(routeService, tour);
  if (track && measureTrack(track).lengthKm === 0) {
    throw new ContentError(`${tour.file}: all stops lie at one place. Add one on the way.`);
  }
  return track;
}

async function readTrack(tour, region) {
  const { track } = await readGpxFile(path.resolve(path.dirname(tour.file), tour.gpx));
  if (!track.geometry.some(point => bboxContains(region.bbox, point))) {
    throw new ContentError(`${tour.file}: the track in ${tour.gpx} never enters ${region.id}.`);
  }
  return track;
}

function toCatalogueEntry({ regionId, slug, name, description, stops, isRidden = !stops }, track) {
  const describeIn = language =>
    isRidden ? description[language] : `${NOT_RIDDEN_NOTE[language]} ${description[language]}`;

  return {
    id: `${regionId}-expert-${slug}`,
    regionId,
    type: 'expert',
    name,
    description: describeIn('de'),
    descriptions: { de: describeIn('de'), en: describeIn('en') },
    ...measureTrack(track),
    geometry: track.geometry,
    segmentStarts: track.segmentStarts,
  };
}
