export const MAX_TOUR_NAME_CHARS = 80;
export const MAX_HIGHLIGHT_TITLE_CHARS = 60;
export const MAX_HIGHLIGHT_NOTE_CHARS = 500;

export const MAX_GPX_BYTES = 20 * 1024 * 1024;
export const MAX_GPX_POINTS = 200_000;

export const MIN_WAYPOINTS = 2;
export const MAX_WAYPOINTS = 25;

export const MIN_SEARCH_CHARS = 3;

/** A fix that is less accurate than this says nothing about where the rider is on a way. */
export const MAX_ACCURACY_M = 30;

export const CYCLE_MAP_NATIVE_ZOOM = 13;
export const CYCLE_MAP_MIN_ZOOM = 10;
export const TILE_SIZE_PX = 512;
export const OPEN_MAP_MIN_ZOOM = 5;
export const OPEN_MAP_MAX_ZOOM = 18;
