import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { toCoordinate } from './coordinates.js';
import { regionShowing, viewOf } from './viewport.js';

const MOVE_MS = 400;
const MIN_FOLLOW_ZOOM = 11.5;
// A map that follows the rider never comes to rest, so its view is also read while it moves.
const READ_WHILE_MOVING_MS = 500;

/**
 * Steers a native map and tracks what it shows. What was shown last stays framed when the map
 * becomes ready or changes size, until the rider or follow mode moves the map.
 */
export function useCamera({ initialView, padding, onPan, onViewChange }) {
  const windowSize = useWindowDimensions();
  const [initialRegion] = useState(() => regionShowing(initialView, windowSize, padding));
  const [view, setView] = useState(() => viewOf(initialRegion, windowSize));
  const nativeMap = useRef(null);
  const size = useRef(windowSize);
  const currentPadding = useRef(padding);
  const currentZoom = useRef(view.zoom);
  const framedTarget = useRef(initialView);
  const lastReadAt = useRef(0);

  useLayoutEffect(() => {
    currentPadding.current = padding;
    currentZoom.current = view.zoom;
  });

  const camera = useMemo(
    () => ({
      show(target, { durationMs = MOVE_MS } = {}) {
        framedTarget.current = target;
        const region = regionShowing(target, size.current, currentPadding.current);
        nativeMap.current?.animateToRegion(region, durationMs);
      },

      follow({ position, heading }, { durationMs = MOVE_MS } = {}) {
        const isTooFarOut = position && currentZoom.current < MIN_FOLLOW_ZOOM;
        if (isTooFarOut) camera.show({ position }, { durationMs: 0 });
        framedTarget.current = null;
        const change = {
          ...(position && { center: toCoordinate(position) }),
          ...(Number.isFinite(heading) && { heading }),
        };
        nativeMap.current?.animateCamera(change, { duration: durationMs });
      },
    }),
    [],
  );

  function keepTargetFramed() {
    if (framedTarget.current) camera.show(framedTarget.current, { durationMs: 0 });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    const isHidden = layout.width === 0 || layout.height === 0;
    if (isHidden) return;
    size.current = layout;
    keepTargetFramed();
  }

  function handleGesture() {
    framedTarget.current = null;
    onPan?.();
  }

  async function readView(region) {
    lastReadAt.current = Date.now();
    // The call fails when the map closes before it answers, and then no view is needed.
    const nativeCamera = await nativeMap.current?.getCamera().catch(() => null);
    if (!nativeCamera || !(region.longitudeDelta > 0)) return;
    const newView = viewOf(region, size.current, nativeCamera);
    setView(newView);
    onViewChange?.(newView);
  }

  function readViewNowAndThen(region) {
    if (Date.now() - lastReadAt.current >= READ_WHILE_MOVING_MS) readView(region);
  }

  return {
    camera,
    view,
    handleLayout,
    nativeMapProps: {
      ref: nativeMap,
      initialRegion,
      onMapReady: keepTargetFramed,
      onPanDrag: handleGesture,
      onDoublePress: handleGesture,
      onRegionChange: readViewNowAndThen,
      onRegionChangeComplete: readView,
    },
  };
}
