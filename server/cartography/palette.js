/** Every colour of both maps. None is near the app's blue, which is kept for the rider's own line. */
export const palette = {
  paper: '#fbf9f1',
  veil: '#fbf9f188',
  white: '#ffffff',
  ink: '#26221f',
  softInk: '#5c554d',

  // Printed over the relief like transparent inks, so each comes out a little darker than this.
  cover: {
    forest: '#e0eedb',
    scrub: '#edf4e5',
    park: '#e9f5e2',
    orchard: '#f1f5dc',
    wetland: '#e8f4f5',
    sand: '#fff5d9',
    rock: '#efeef2',
    settlement: '#f2e8e5',
    industry: '#e9e6ed',
  },
  building: '#d5c8be',
  roof: '#ded2c8',
  shadow: '#6f7890',
  contour: '#c0905a',
  contourText: '#8f6a3e',

  water: '#b3dbee',
  waterLine: '#74b6d8',
  waterText: '#22688f',
  border: '#8d7f96',
  railway: '#55524f',

  // These differ in lightness and along blue–yellow, which red-green colour blindness leaves intact.
  traffic: { none: '#00625f', light: '#45a02a', moderate: '#ffd978', heavy: '#f5a394' },
  roadEdge: { moderate: '#b58a2e', heavy: '#b04e44' },
  closed: '#d9d7d4',
  closedEdge: '#a9a6a2',
  road: {
    minor: { colour: '#fffbe6', edge: '#c2b594' },
    middle: { colour: '#fff0b8', edge: '#d4b662' },
    major: { colour: '#ffdcae', edge: '#dc9f5e' },
  },
  streetEdge: '#b5aba0',
  hairline: '#8d8c88',

  band: { national: '#d93fe0', regional: '#a877ea', local: '#c4a0f0' },
  shield: { national: '#a1128f', regional: '#7a35b0', local: '#7a35b0' },

  service: '#84451c',
  warning: '#b3261e',
};
