/** What a native map does once it has loaded. */
export function becomeReady(camera, { initialCamera, initialRegion, onMapReady }) {
  if (initialCamera) camera.setCamera(initialCamera);
  else camera.animateToRegion(initialRegion, 0);
  onMapReady();
}
