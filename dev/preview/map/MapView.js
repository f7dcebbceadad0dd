import { MAX_ZOOM, MIN_ZOOM } from '@radblatt/app/src/device/maps.js';
import { defaults as defaultInteractions } from 'ol/interaction/defaults.js';
import OpenLayersMap from 'ol/Map.js';
import { toLonLat } from 'ol/proj.js';
import View from 'ol/View.js';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { becomeReady } from '../../standIns/map/becomeReady.js';
import { MountedMapContext } from '../../standIns/map/mountedFeatures.js';
import { touchAt } from '../../standIns/map/touches.js';
import { createNativeCamera, readRegion } from './nativeCamera.js';

const LONG_PRESS_MS = 500;

const mountedMaps = [];

export const visibleMap = () =>
  mountedMaps.findLast(({ canvas }) => canvas.getViewport().checkVisibility());

function reportTouches(map) {
  const { canvas } = map;
  const viewport = canvas.getViewport();
  const touchOf = event => touchAt(toLonLat(canvas.getEventCoordinate(event)));
  let longPressTimer = null;
  let isTap = false;

  viewport.addEventListener('pointerdown', event => {
    isTap = true;
    longPressTimer = setTimeout(() => {
      isTap = false;
      map.props.onLongPress(touchOf(event));
    }, LONG_PRESS_MS);
  });
  viewport.addEventListener('pointerup', event => {
    clearTimeout(longPressTimer);
    if (isTap) map.props.onPress(touchOf(event));
    isTap = false;
  });
  viewport.addEventListener('wheel', () => map.props.onPanDrag());
  canvas.on('pointerdrag', () => {
    clearTimeout(longPressTimer);
    isTap = false;
    map.props.onPanDrag();
  });
}

function createMap() {
  const canvas = new OpenLayersMap({
    controls: [],
    moveTolerance: 6,
    interactions: defaultInteractions({
      altShiftDragRotate: false,
      doubleClickZoom: false,
      pinchRotate: false,
    }),
    view: new View({
      center: [0, 0],
      zoom: MIN_ZOOM,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      constrainRotation: false,
    }),
  });
  const camera = createNativeCamera(canvas);
  const map = { canvas, camera, features: new Set(), loadedTiles: new Set() };

  canvas.getView().on('change', () => map.props.onRegionChange(readRegion(canvas)));
  canvas.on('moveend', () => map.props.onRegionChangeComplete(readRegion(canvas)));
  reportTouches(map);
  return map;
}

export function MapView({ ref, ...props }) {
  const element = useRef(null);
  const [map] = useState(createMap);

  useImperativeHandle(ref, () => map.camera, [map]);
  useLayoutEffect(() => void Object.assign(map, { props }));
  useLayoutEffect(() => {
    map.canvas.getView().padding = [0, 0, props.mapPadding.bottom, 0];
  }, [map, props.mapPadding.bottom]);
  useLayoutEffect(() => {
    mountedMaps.push(map);
    map.canvas.setTarget(element.current);
    becomeReady(map.camera, map.props);
    return () => {
      mountedMaps.splice(mountedMaps.indexOf(map), 1);
      map.canvas.setTarget(undefined);
    };
  }, [map]);

  return (
    <>
      <div
        ref={element}
        className="map"
        role="region"
        aria-label={props.accessibilityLabel}
        data-testid={props.testID}
      />
      <MountedMapContext value={map}>{props.children}</MountedMapContext>
    </>
  );
}
