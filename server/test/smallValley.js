export const VALLEY_BBOX = [10.3, 47.7, 10.38, 47.74];
export const VALLEY_LEG = { from: [10.31, 47.72], to: [10.37, 47.72] };

/** A village on a lane with a signposted route, for `importOsm` and `writeOsmSources`. */
export function smallValley({ village = 'Talheim', bounds = VALLEY_BBOX, lane } = {}) {
  return {
    bounds,
    draw(osm) {
      const ref = osm.way(lane ?? [VALLEY_LEG.from, VALLEY_LEG.to], {
        highway: 'unclassified',
        surface: 'asphalt',
      });
      const route = { type: 'route', route: 'bicycle', network: 'rcn', name: 'Talradweg' };
      osm.relation([{ type: 'way', ref }], route);
      osm.node([10.312, 47.722], { place: 'village', name: village });
      osm.node([10.314, 47.721], { amenity: 'cafe', name: 'Café Süd' });
    },
  };
}
