import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { toCoordinate } from './coordinates.js';
import { useMaps } from './mapContext.js';
import { BY_CAMERA, BY_REGION } from './steering.js';
import { frameTarget, regionAround, viewOf } from './viewport.js';

const MOVE_MS = 400;
const MIN_FOLLOW_ZOOM = 11.5;
// A map that follows the rider may never come to rest, so its view is also read while it moves.
const READ_WHILE_MOVING_MS = 500;

function createCamera({ steering, nativeMap, latest, framedTarget }) {
  /** Goes to `{bbox}` or `{position, zoom}`, with north up. */
  function show(target, { durationMs = MOVE_MS } = {}) {
    const { size, padding } = latest.current;
    framedTarget.current = target;
    steering.move(nativeMap.current, frameTarget(target, size, padding), size, durationMs);
  }

  /** Changes the centre, the heading or both, and keeps any zoom that a rider can steer by. */
  function follow({ position, heading }, { durationMs = MOVE_MS } = {}) {
    if (position && latest.current.zoom < MIN_FOLLOW_ZOOM) show({ position }, { durationMs: 0 });
    framedTarget.current = null;
    const change = {
      ...(position && { center: toCoordinate(position) }),
      ...(Number.isFinite(heading) && { heading }),
    };
    nativeMap.current.animateCamera(change, { duration: durationMs });
  }

  function keepFramed() {
    if (framedTarget.current) show(framedTarget.current, { durationMs: 0 });
  }

  return { camera: { show, follow }, keepFramed };
}

/**
 * Steers a native map and tracks what it shows. What was shown last stays framed when the map
 * becomes ready or changes size, until the rider or follow mode moves the map.
 */
export function useCamera({ initialView, size, padding, onPan, onViewChange }) {
  const steering = useMaps().hasZoomLevels ? BY_CAMERA : BY_REGION;
  const [start] = useState(() => frameTarget(initialView, size, padding));
  const [initialProps] = useState(() => steering.initialProps(start, size));
  const [view, setView] = useState(() => viewOf(regionAround(start, size), size));
  const nativeMap = useRef(null);
  const latest = useRef({ size, padding, zoom: view.zoom });
  const framedTarget = useRef(initialView);
  const lastReadAt = useRef(0);
  const { camera, keepFramed } = useMemo(
    () => createCamera({ steering, nativeMap, latest, framedTarget }),
    [steering],
  );

  useLayoutEffect(() => {
    latest.current = { size, padding, zoom: view.zoom };
  });
  useEffect(keepFramed, [keepFramed, size.width, size.height]);

  function handleGesture() {
    framedTarget.current = null;
    onPan?.();
  }

  async function readView(region) {
    lastReadAt.current = Date.now();
    // The call fails when the map closes before it answers, and then no view is needed.
    const nativeCamera = await nativeMap.current?.getCamera().catch(() => null);
    if (!nativeCamera || !(region.longitudeDelta > 0)) return;
    const newView = viewOf(region, latest.current.size, nativeCamera);
    setView(newView);
    onViewChange?.(newView);
  }

  function readViewNowAndThen(region) {
    if (Date.now() - lastReadAt.current >= READ_WHILE_MOVING_MS) readView(region);
  }

  return {
    camera,
    view,
    nativeMapProps: {
      ...initialProps,
      ref: nativeMap,
      onMapReady: keepFramed,
      onPanDrag: handleGesture,
      onDoublePress: handleGesture,
      onRegionChange: readViewNowAndThen,
      onRegionChangeComplete: readView,
    },
  };
}
