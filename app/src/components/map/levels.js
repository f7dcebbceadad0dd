/** The zIndex of each thing on the map. A line's casing lies one under its level. */
export const LEVELS = {
  openMapBeneath: 1,
  cycleMap: 2,
  openMapOnTop: 3,
  overview: 10,
  background: 20,
  line: 30,
  foreground: 40,
  handle: 50,
};
