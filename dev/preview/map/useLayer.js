import { useLayoutEffect } from 'react';

/** Keeps an OpenLayers layer on the map, at this zIndex, while the component is mounted. */
export function useLayer(map, layer, zIndex) {
  useLayoutEffect(() => {
    layer.setZIndex(zIndex);
    map.canvas.addLayer(layer);
    return () => map.canvas.removeLayer(layer);
  }, [map, layer, zIndex]);
}
