import TileLayer from 'ol/layer/Tile.js';
import ImageTileSource from 'ol/source/ImageTile.js';
import { useState } from 'react';
import { useFeature } from '../../standIns/map/mountedFeatures.js';
import { useLayer } from './useLayer.js';

const EMPTY_TILE = new ImageData(1, 1);

async function fetchTile(url) {
  const response = await fetch(url);
  return response.ok ? response.blob() : null;
}

/** As on Android, a layer's props count as they were when it mounted. */
export function createUrlTile(files) {
  function readTile(path) {
    const bytes = files.read(path);
    return bytes && new Blob([bytes]);
  }

  function createLayer(map, props) {
    const template = props.offlineMode ? `${props.tileCachePath}/{z}/{x}/{y}` : props.urlTemplate;

    async function loader(z, x, y) {
      const address = template.replace('{z}', z).replace('{x}', x).replace('{y}', y);
      const tile = await (props.offlineMode ? readTile(address) : fetchTile(address));
      if (tile) map.loadedTiles.add(address);
      return createImageBitmap(tile ?? EMPTY_TILE);
    }

    const maxZoom = props.maximumNativeZ ?? props.maximumZ;
    // A phone enlarges the level below its zoom, and never shrinks the one above.
    const source = new ImageTileSource({ loader, maxZoom, zDirection: 1, transition: 0 });
    return new TileLayer({ source, opacity: props.opacity });
  }

  return function UrlTile(props) {
    const map = useFeature('tiles', props);
    const [layer] = useState(() => createLayer(map, props));
    useLayer(map, layer, props.zIndex);
    return null;
  };
}
