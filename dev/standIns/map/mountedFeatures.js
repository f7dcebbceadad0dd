import { toPosition } from '@radblatt/app/src/components/map/coordinates.js';
import { LEVELS } from '@radblatt/app/src/components/map/levels.js';
import { createContext, useContext, useLayoutEffect, useState } from 'react';

export const MountedMapContext = createContext(null);

const isCasing = ({ zIndex }) => !Object.values(LEVELS).includes(zIndex);

/** Lists a tile layer, line, pin or circle among its map's `features` while it is mounted. */
export function useFeature(kind, props) {
  const map = useContext(MountedMapContext);
  const [feature] = useState({ kind, props });
  useLayoutEffect(() => void Object.assign(feature, { props }));
  useLayoutEffect(() => {
    map.features.add(feature);
    return () => map.features.delete(feature);
  }, [map, feature]);
  return map;
}

/** What tests may ask about a map's features. Each list is in the order of mounting. */
export function describeFeatures(findMap) {
  const propsOf = kind =>
    [...findMap().features].filter(feature => feature.kind === kind).map(({ props }) => props);

  return {
    mountOrder: () => [...findMap().features].map(({ kind }) => kind),
    tileLayers: () => propsOf('tiles'),
    circles: () =>
      propsOf('circle').map(({ center, radius }) => ({
        centre: toPosition(center),
        radiusM: radius,
      })),
    pins: () =>
      propsOf('pin').map(pin => ({
        label: pin.accessibilityLabel,
        position: toPosition(pin.coordinate),
      })),
    lines: () =>
      propsOf('line')
        .filter(line => !isCasing(line))
        .map(line => ({
          positions: line.coordinates.map(toPosition),
          colour: line.strokeColor,
          isDashed: Boolean(line.lineDashPattern),
          testID: line.testID,
        })),
  };
}
