const MIN_TURN_DEG = 3;

export function createCompass({ compassHeading }) {
  return {
    /**
     * Reports where the top of the screen points, in degrees from magnetic north. A phone without a
     * compass reports nothing. On iOS this prompts if the location permission is undecided.
     */
    watch(onHeading) {
      // iOS gives negative angles in one of the landscape orientations.
      compassHeading.start(MIN_TURN_DEG, ({ heading }) => onHeading((heading + 360) % 360));
      return () => compassHeading.stop();
    },
  };
}
