import { dirname } from 'node:path';
import { promisify } from 'node:util';
import mapnik from '@mapnik/mapnik';
import { CYCLE_MAP_NATIVE_ZOOM } from '@radblatt/shared/limits.js';
import { XMLBuilder } from 'fast-xml-parser';
import { fonts } from '../fonts.js';
import { metresPerDp, PX_PER_DP } from '../mercator.js';
import { element } from './styling.js';

const USUAL_REACH_DP = 16;

mapnik.register_default_input_plugins();
for (const { file } of Object.values(fonts)) mapnik.register_fonts(dirname(file));

function layerElements({ name, passes, source, reachDp = USUAL_REACH_DP }) {
  const styleName = index => `${name}-${index}`;
  const parameters = Object.entries(source).map(([key, value]) =>
    element('Parameter', { name: key }, String(value)),
  );
  return [
    ...passes.map(({ rules, attributes }, index) =>
      element('Style', { name: styleName(index), 'filter-mode': 'first', ...attributes }, rules),
    ),
    element('Layer', { name, 'buffer-size': reachDp * PX_PER_DP, 'cache-features': true }, [
      ...passes.map((_, index) => element('StyleName', {}, styleName(index))),
      element('Datasource', {}, parameters),
    ]),
  ];
}

/**
 * Readies Mapnik to draw `layers`, the lowest first. A layer is `{name, source, passes}`, with
 * `reachDp` if a feature can leave ink far from its geometry, as a label does.
 */
export async function loadMap(layers) {
  const xml = new XMLBuilder({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    suppressBooleanAttributes: false,
  }).build([element('Map', {}, layers.flatMap(layerElements))]);
  const reachPx = PX_PER_DP * Math.max(...layers.map(layer => layer.reachDp ?? USUAL_REACH_DP));
  const map = new mapnik.Map(1, 1);
  await promisify(map.fromString).call(map, xml, { strict: true });

  return {
    /** Draws over `pixels`, the opaque RGBA picture of a box. One call at a time. */
    async drawOnto(pixels, box, z = CYCLE_MAP_NATIVE_ZOOM) {
      const [left, bottom, right, top] = box;
      map.resize((right - left) * PX_PER_DP, (top - bottom) * PX_PER_DP);
      map.extent = box.map(dp => dp * metresPerDp(z));
      const image = mapnik.Image.fromBufferSync(map.width, map.height, pixels);
      await promisify(map.render).call(map, image, { scale: PX_PER_DP, buffer_size: reachPx });
    },
  };
}
