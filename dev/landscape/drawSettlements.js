import { townRadiusKm } from './createLand.js';
import { drawAreas } from './drawNature.js';
import { CASTLE, LAKE, PEAKS, RAILWAY, toPosition, TOWNS } from './plan.js';
import { angleOf, between, distanceKm, shifted } from './spots.js';

const TOWN_POPULATION = 5000;
const HAMLET_RADIUS_KM = 0.11;
const HOUSE_CORNER_ANGLES = [0.6, Math.PI - 0.6, Math.PI + 0.6, -0.6, 0.6];

const HAMLET_STEMS = [
  'Speich',
  'Naben',
  'Ketten',
  'Felgen',
  'Ritzel',
  'Kurbel',
  'Pedal',
  'Lenker',
  'Ventil',
  'Brems',
  'Flick',
  'Schalt',
];
const HAMLET_ENDINGS = ['hof', 'ried', 'weiler', 'öd', 'bühl', 'moos', 'reute'];

// Each is found in the places with at least so many people.
const SERVICES = [
  { from: 0, tags: { amenity: 'drinking_water' } },
  {
    from: 700,
    name: 'Gasthof',
    tags: { amenity: 'restaurant', opening_hours: 'Tu-Su 11:00-22:00' },
  },
  {
    from: 1100,
    name: 'Dorfladen',
    tags: { shop: 'convenience', opening_hours: 'Mo-Sa 07:00-18:00' },
  },
  { from: 1400, name: 'Radlerpension', tags: { tourism: 'guest_house' } },
  { from: 1700, name: 'Radwerkstatt', tags: { shop: 'bicycle' } },
  { from: 5000, name: 'Stadtcafé', tags: { amenity: 'cafe' } },
  { from: 5000, name: 'Fahrradmuseum', tags: { tourism: 'museum' } },
];

function drawTown(osm, name, town, random) {
  const { spot, population } = town;
  const around = share =>
    toPosition(shifted(spot, 2 * Math.PI * random(), share * townRadiusKm(town)));
  const isTown = population >= TOWN_POPULATION;

  osm.node(toPosition(spot), { place: isTown ? 'town' : 'village', name, population });
  for (const service of SERVICES.filter(({ from }) => population >= from)) {
    osm.node(around(0.3 + 0.5 * random()), {
      ...service.tags,
      name: service.name && `${service.name} ${name}`,
    });
  }
  if (isTown)
    osm.node(toPosition(shifted(spot, 2.2, 1.3 * townRadiusKm(town))), {
      tourism: 'camp_site',
      name: `Zeltplatz ${name}`,
    });
}

/** Lines both sides of the streets that leave a knot with houses. */
function drawHouses(osm, knot, random) {
  const streets = [...knot.links].filter(
    ([, { tags, isBridge }]) => tags && !tags.railway && !isBridge,
  );
  for (const [next] of streets) {
    const angle = angleOf(knot.spot, next.spot);
    for (const side of [-1, 1]) {
      const centre = shifted(
        between(knot.spot, next.spot, 0.2 + 0.2 * random()),
        angle + (side * Math.PI) / 2,
        0.025,
      );
      const corners = HOUSE_CORNER_ANGLES.map(corner => shifted(centre, angle + corner, 0.011));
      osm.way(corners.map(toPosition), { building: 'yes' });
    }
  }
}

function drawOutings(osm, { castle, landings, riverPath }) {
  const beside = (spot, angle, km) => toPosition(shifted(spot, angle, km));
  osm.node(beside(castle.spot, 1, 0.03), { historic: 'castle', name: CASTLE.name });
  osm.node(beside(landings[0].spot, 1.9, 0.3), {
    tourism: 'camp_site',
    name: `Camping am ${LAKE.name}`,
  });
  osm.node(beside(landings[1].spot, 2.2, 0.2), {
    leisure: 'bathing_place',
    name: `Strandbad ${LAKE.name}`,
  });
  for (const spot of Object.values(PEAKS))
    osm.node(beside(spot, -1, 0.45), { tourism: 'viewpoint' });
  for (const knot of riverPath.filter((_, index) => index % 25 === 12)) {
    osm.node(beside(knot.spot, -Math.PI / 2, 0.04), { amenity: 'shelter' });
  }
}

/** Writes the towns and hamlets with their houses, services and stations, and places to ride to. */
export function drawSettlements(osm, { land, mesh, sites, random }) {
  const { hamlets, stations } = sites;
  const fromHamletKm = spot =>
    Math.min(...hamlets.map(hamlet => distanceKm(hamlet.spot, spot))) - HAMLET_RADIUS_KM;
  drawAreas(osm, spot => 0.03 - Math.min(land.fromTownKm(spot), fromHamletKm(spot)), {
    landuse: 'residential',
  });

  for (const [name, town] of Object.entries(TOWNS)) drawTown(osm, name, town, random);
  for (const [index, hamlet] of hamlets.entries()) {
    const name =
      HAMLET_STEMS[index % HAMLET_STEMS.length] + HAMLET_ENDINGS[index % HAMLET_ENDINGS.length];
    osm.node(toPosition(hamlet.spot), { place: 'hamlet', name });
  }
  for (const knot of [...mesh.knots.filter(each => each.isInTown), ...hamlets])
    drawHouses(osm, knot, random);
  for (const [index, name] of RAILWAY.entries()) {
    if (name in TOWNS) osm.node(toPosition(stations[index].spot), { railway: 'station', name });
  }
  drawOutings(osm, sites);
}
