export const deletePlanStatement = tourId => [
  'DELETE FROM plan_waypoints WHERE tour_id = ?',
  [tourId],
];
