import {
  toCoordinate,
  toPosition,
  toRegion,
} from '@radblatt/app/src/components/map/coordinates.js';
import { viewOf } from '@radblatt/app/src/components/map/viewport.js';
import { linear } from 'ol/easing.js';
import { fromLonLat, toLonLat, transformExtent } from 'ol/proj.js';

const DEGREES = 'EPSG:4326';
const MERCATOR = 'EPSG:3857';
const DEGREES_PER_RADIAN = 180 / Math.PI;

export function readCamera(canvas) {
  const view = canvas.getView();
  return {
    centre: toLonLat(view.getCenter()),
    zoom: Number(view.getZoom().toFixed(6)),
    heading: (((-view.getRotation() * DEGREES_PER_RADIAN) % 360) + 360) % 360,
  };
}

export const readRegion = canvas =>
  toRegion(transformExtent(canvas.getView().calculateExtent(), MERCATOR, DEGREES));

/** The methods of a react-native-maps ref. */
export function createNativeCamera(canvas) {
  const view = canvas.getView();

  function animateCamera({ center, zoom, heading }, { duration }) {
    view.cancelAnimations();
    view.animate({
      center: center && fromLonLat(toPosition(center)),
      zoom,
      rotation: heading === undefined ? undefined : -heading / DEGREES_PER_RADIAN,
      easing: linear,
      duration,
    });
  }

  return {
    animateCamera,
    setCamera: camera => animateCamera(camera, { duration: 0 }),

    animateToRegion(region, duration) {
      const { zoom } = viewOf(region, canvas.getViewport().getBoundingClientRect());
      animateCamera({ center: region, zoom, heading: 0 }, { duration });
    },

    async getCamera() {
      const { centre, zoom, heading } = readCamera(canvas);
      return { center: toCoordinate(centre), zoom, heading };
    },
  };
}
