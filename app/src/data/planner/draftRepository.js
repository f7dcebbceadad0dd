import { packGeometry, unpackGeometry } from '@radblatt/shared/track/packedGeometry.js';

const convertTrack = (track, convertGeometry) =>
  track && Object.freeze({ ...track, geometry: convertGeometry(track.geometry) });

const saveLegStatement = leg => [
  'INSERT OR REPLACE INTO plan_draft_legs (id, leg) VALUES (?, ?)',
  [leg.id, JSON.stringify({ ...leg, track: convertTrack(leg.track, packGeometry) })],
];

function readLeg(json) {
  const leg = JSON.parse(json);
  // Its request ended with the app.
  const mode = leg.mode === 'routing' ? 'unrouted' : leg.mode;
  return { ...leg, mode, track: convertTrack(leg.track, unpackGeometry) };
}

/** Stores the draft. Lines can be long, so the `storedLegs` are not written again. */
export function writeDraft(database, { plan, tourId, name }, storedLegs) {
  const legIds = plan.legs.map(leg => leg.id);
  const outline = JSON.stringify({ waypoints: plan.waypoints, legIds, tourId, name });
  return database.batch([
    ['INSERT OR REPLACE INTO plan_draft (id, outline) VALUES (1, ?)', [outline]],
    [`DELETE FROM plan_draft_legs WHERE id NOT IN (${legIds.map(() => '?').join()})`, legIds],
    ...plan.legs.filter(leg => !storedLegs.includes(leg)).map(saveLegStatement),
  ]);
}

export async function readDraft(database) {
  const draftRow = await database.first('SELECT outline FROM plan_draft');
  if (!draftRow) return null;
  const { waypoints, legIds, tourId, name } = JSON.parse(draftRow.outline);
  if (waypoints.length === 0) return null;
  const legRows = await database.all('SELECT id, leg FROM plan_draft_legs');
  const legs = legIds.map(id => readLeg(legRows.find(row => row.id === id).leg));
  return { plan: { waypoints, legs }, tourId, name };
}
