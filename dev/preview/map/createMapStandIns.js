// Plays react-native-maps in the browser, on OpenLayers. It takes only the props that the app uses.
import { fromLonLat } from 'ol/proj.js';
import { describeFeatures } from '../../standIns/map/mountedFeatures.js';
import { createUrlTile } from './createUrlTile.js';
import { MapView, visibleMap } from './MapView.js';
import { Marker } from './Marker.js';
import { readCamera } from './nativeCamera.js';
import { Circle, Polyline } from './shapes.js';

export function createMapStandIns({ controls }) {
  return {
    libraries: {
      maps: { MapView, Circle, Marker, Polyline, UrlTile: createUrlTile(controls.files) },
    },
    controls: {
      map: {
        ...describeFeatures(visibleMap),
        camera: () => readCamera(visibleMap().canvas),

        /** The file paths and addresses of the tiles that have been drawn. */
        loadedTiles: () => [...visibleMap().loadedTiles],

        /** Where a position lies in the window. */
        pointOf(position) {
          const { canvas } = visibleMap();
          const [x, y] = canvas.getPixelFromCoordinate(fromLonLat(position));
          const frame = canvas.getViewport().getBoundingClientRect();
          return { x: frame.x + x, y: frame.y + y };
        },

        panTo(position, zoom) {
          const { canvas, props } = visibleMap();
          props.onPanDrag();
          canvas.getView().cancelAnimations();
          canvas.getView().animate({ center: fromLonLat(position), zoom, duration: 0 });
        },

        /** Resolves when the map, if one shows, stands still and has drawn its tiles. */
        settled: () =>
          new Promise(resolve => {
            const canvas = visibleMap()?.canvas;
            if (!canvas) return resolve();
            const check = () => {
              canvas.once('rendercomplete', () =>
                canvas.getView().getAnimating() ? check() : resolve(),
              );
              canvas.render();
            };
            check();
          }),
      },
    },
  };
}
