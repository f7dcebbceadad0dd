import Overlay from 'ol/Overlay.js';
import { fromLonLat, toLonLat } from 'ol/proj.js';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useFeature } from '../../standIns/map/mountedFeatures.js';
import { pressMarker, touchAt } from '../../standIns/map/touches.js';

const DRAG_FROM_PX = 6;

const createOverlay = () =>
  new Overlay({
    element: document.createElement('div'),
    positioning: 'center-center',
    insertFirst: false,
  });

/** On a phone a drag starts with a long press. With a mouse it starts at once. */
export function Marker(props) {
  const { coordinate, centerOffset, zIndex } = props;
  const map = useFeature('pin', props);
  const [overlay] = useState(createOverlay);
  const element = overlay.getElement();

  const handlePointerDown = useEffectEvent(start => {
    start.stopPropagation();
    element.setPointerCapture(start.pointerId);
    let isDragged = false;

    element.onpointermove = move => {
      const movedPx = Math.hypot(move.clientX - start.clientX, move.clientY - start.clientY);
      isDragged ||= props.draggable && movedPx > DRAG_FROM_PX;
      if (isDragged) overlay.setPosition(map.canvas.getEventCoordinate(move));
    };
    element.onpointerup = () => {
      Object.assign(element, { onpointermove: null, onpointerup: null });
      if (isDragged) props.onDragEnd(touchAt(toLonLat(overlay.getPosition())));
      else pressMarker(props, map.props);
    };
  });

  useLayoutEffect(() => {
    element.onpointerdown = event => handlePointerDown(event);
    map.canvas.addOverlay(overlay);
    return () => map.canvas.removeOverlay(overlay);
  }, [map, overlay, element]);

  useLayoutEffect(() => {
    overlay.setPosition(fromLonLat([coordinate.longitude, coordinate.latitude]));
    overlay.setOffset([0, centerOffset.y]);
    element.parentElement.style.zIndex = zIndex;
  }, [overlay, element, coordinate.longitude, coordinate.latitude, centerOffset.y, zIndex]);

  return createPortal(
    <div
      role={props.onPress ? 'button' : 'img'}
      aria-label={props.accessibilityLabel}
      data-testid={props.testID}
    >
      {props.children}
    </div>,
    element,
  );
}
