import { wayAccess } from './access.js';
import { bicycleOneway } from './oneway.js';
import { roadsideCycleway } from './roadsideCycleway.js';
import { waySurface } from './surface.js';
import { wayTraffic } from './traffic.js';
import { wayKind } from './wayKind.js';

const FORMER_RAILWAYS = new Set(['abandoned', 'dismantled', 'razed', 'disused']);
const TRAIL_KINDS = new Set(['cycleway', 'path', 'track']);

const isSet = value => value !== undefined && value !== 'no';

/**
 * What an OpenStreetMap way means to a touring cyclist, or null if it is no usable way at all. The
 * import stores the answer, and both the map and the router read it.
 */
export function describeWay(tags) {
  const kind = wayKind(tags);
  if (!kind) return null;

  const access = wayAccess(kind, tags);
  return {
    kind,
    access,
    oneway: bicycleOneway(tags),
    surface: waySurface(kind, tags),
    traffic: wayTraffic(kind, tags),
    cyclewayLeft: roadsideCycleway(tags, 'left'),
    cyclewayRight: roadsideCycleway(tags, 'right'),
    hasSidepathForward: tags['bicycle:forward'] === 'use_sidepath',
    hasSidepathBackward: tags['bicycle:backward'] === 'use_sidepath',
    isLink: tags.highway?.endsWith('_link') ?? false,
    isBridge: isSet(tags.bridge),
    isTunnel: isSet(tags.tunnel) && tags.tunnel !== 'building_passage',
    isRailTrail: FORMER_RAILWAYS.has(tags.railway) && TRAIL_KINDS.has(kind) && access !== 'none',
  };
}
