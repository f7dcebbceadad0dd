import { writeFile } from 'node:fs/promises';
import { XMLBuilder } from 'fast-xml-parser';

const xmlBuilder = new XMLBuilder({
  ignoreAttributes: false,
  attributesGroupName: 'attributes',
  attributeNamePrefix: '',
  suppressEmptyNode: true,
  suppressBooleanAttributes: false,
});

const element = (attributes, children = {}) => ({ attributes, ...children });
const tagElements = tags =>
  Object.entries(tags)
    .filter(([, v]) => v !== undefined)
    .map(([k, v]) => element({ k, v }));

/** Collects nodes, ways and relations, and writes them as an OpenStreetMap XML file. */
export function createOsmFile({ firstId = 1 } = {}) {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  /** Adds a node and returns its id. Equal positions are one node, which is how ways connect. */
  function node(position, tags = {}) {
    const [lon, lat] = position.map(degrees => degrees.toFixed(7));
    const key = `${lon} ${lat}`;
    if (!nodes.has(key)) nodes.set(key, { id: firstId + nodes.size, lon, lat, tags: {} });
    Object.assign(nodes.get(key).tags, tags);
    return nodes.get(key).id;
  }

  function way(positions, tags = {}) {
    const nd = positions.map(position => element({ ref: node(position) }));
    const id = firstId + ways.length;
    ways.push(element({ id }, { nd, tag: tagElements(tags) }));
    return id;
  }

  /** `members` are `{type: 'node' | 'way' | 'relation', ref, role}`. */
  function relation(members, tags) {
    const member = members.map(({ type, ref, role = '' }) => element({ type, ref, role }));
    const id = firstId + relations.length;
    relations.push(element({ id }, { member, tag: tagElements(tags) }));
    return id;
  }

  function write(path, { bounds, timestamp = '2026-05-01T00:00:00Z' } = {}) {
    const [minlon, minlat, maxlon, maxlat] = bounds ?? [];
    const children = {
      bounds: bounds && element({ minlon, minlat, maxlon, maxlat }),
      node: [...nodes.values()].map(({ tags, ...attributes }) =>
        element(attributes, { tag: tagElements(tags) }),
      ),
      way: ways,
      relation: relations,
    };
    return writeFile(
      path,
      xmlBuilder.build({ osm: element({ version: '0.6', timestamp }, children) }),
    );
  }

  const positions = () => [...nodes.values()].map(({ lon, lat }) => [Number(lon), Number(lat)]);

  return { node, way, relation, positions, write };
}
