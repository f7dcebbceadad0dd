import { toPosition } from '@radblatt/app/src/components/map/coordinates.js';
import Feature from 'ol/Feature.js';
import LineString from 'ol/geom/LineString.js';
import { circular } from 'ol/geom/Polygon.js';
import VectorLayer from 'ol/layer/Vector.js';
import VectorSource from 'ol/source/Vector.js';
import { useLayoutEffect, useMemo, useState } from 'react';
import { useFeature } from '../../standIns/map/mountedFeatures.js';
import { useLayer } from './useLayer.js';

const DASH_AND_GAP_PX = [10, 7];

function useShape(kind, props, geometry) {
  const { strokeColor, strokeWidth, fillColor, zIndex } = props;
  const isDashed = Boolean(props.lineDashPattern);
  const map = useFeature(kind, props);
  const [layer] = useState(() => new VectorLayer({ updateWhileAnimating: true }));
  useLayer(map, layer, zIndex);

  useLayoutEffect(() => {
    const feature = new Feature(geometry.clone().transform('EPSG:4326', 'EPSG:3857'));
    layer.setSource(new VectorSource({ features: [feature] }));
  }, [layer, geometry]);

  useLayoutEffect(() => {
    layer.setStyle({
      'stroke-color': strokeColor,
      'stroke-width': strokeWidth,
      ...(isDashed && { 'stroke-line-dash': DASH_AND_GAP_PX, 'stroke-line-cap': 'butt' }),
      ...(fillColor && { 'fill-color': fillColor }),
    });
  }, [layer, strokeColor, strokeWidth, fillColor, isDashed]);
}

export function Polyline(props) {
  const { coordinates } = props;
  const line = useMemo(() => new LineString(coordinates.map(toPosition)), [coordinates]);
  useShape('line', props, line);
  return null;
}

export function Circle(props) {
  useShape('circle', props, circular(toPosition(props.center), props.radius));
  return null;
}
