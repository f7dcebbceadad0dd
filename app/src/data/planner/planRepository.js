import { cutIntoPlan } from './cutIntoPlan.js';
import { createLeg, followsWays } from './plan.js';

/**
 * A saved plan is its tour's track plus these rows. Each waypoint names its point on the track, and
 * describes the leg that arrives at it.
 */
export function savePlanStatements(tourId, { waypoints, legs }) {
  const insertStatement = ({ position, name, pointIndex }, ordinal) => {
    const { mode = null, details = null } = legs[ordinal - 1] ?? {};
    return [
      `INSERT INTO plan_waypoints
         (tour_id, ordinal, lon, lat, name, point_index, leg_mode, leg_details)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [tourId, ordinal, position[0], position[1], name, pointIndex, mode, JSON.stringify(details)],
    ];
  };
  return [
    ['DELETE FROM plan_waypoints WHERE tour_id = ?', [tourId]],
    ...waypoints.map(insertStatement),
  ];
}

/** What `savePlanStatements` was given. Both lists are empty for a tour that was not planned. */
export async function readPlanOutline(database, tourId) {
  const rows = await database.all(
    'SELECT * FROM plan_waypoints WHERE tour_id = ? ORDER BY ordinal',
    [tourId],
  );
  return {
    waypoints: rows.map(row => ({
      position: [row.lon, row.lat],
      name: row.name,
      pointIndex: row.point_index,
    })),
    legs: rows.slice(1).map(row => ({ mode: row.leg_mode, details: JSON.parse(row.leg_details) })),
  };
}

/** The plan that a tour's track was made from, or null if it was not planned. */
export async function readPlan(database, tourId, track) {
  const { waypoints, legs } = await readPlanOutline(database, tourId);
  if (waypoints.length === 0) return null;

  const pointIndexes = waypoints.map(waypoint => waypoint.pointIndex);
  const cut = cutIntoPlan(track, pointIndexes);
  return {
    waypoints: waypoints.map(({ name }, index) => ({ ...cut.waypoints[index], name })),
    legs: legs.map(({ mode, details }, index) =>
      createLeg(mode, {
        track: followsWays(mode) ? cut.legs[index].track : null,
        details,
      }),
    ),
  };
}
