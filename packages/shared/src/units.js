/** For each system, the units of long and short distances and of speed. `metres` is one of each. */
export const UNIT_SYSTEMS = {
  metric: {
    long: { symbol: 'km', metres: 1000 },
    short: { symbol: 'm', metres: 1 },
    speedSymbol: 'km/h',
  },
  imperial: {
    long: { symbol: 'mi', metres: 1609.344 },
    short: { symbol: 'ft', metres: 0.3048 },
    speedSymbol: 'mph',
  },
};
