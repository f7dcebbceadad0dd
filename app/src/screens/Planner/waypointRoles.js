export const isFinish = (index, waypoints) => index > 0 && index === waypoints.length - 1;

export function roleName(t, index, waypoints) {
  if (index === 0) return t('planner.start');
  return isFinish(index, waypoints)
    ? t('planner.finish')
    : t('planner.waypoint', { number: index + 1 });
}
