import Svg, { Path } from 'react-native-svg';
import { heightAxis } from '../../components/tour/chartShapes.js';
import { colors } from '../../theme/index.js';

const WIDTH = 88;
const HEIGHT = 32;
const MARGIN = 4;

export function SmallProfile({ sketch }) {
  const samples = sketch
    .map((point, index) => ({ point, x: (index / (sketch.length - 1)) * WIDTH }))
    .filter(({ point }) => point[2] !== null);
  if (samples.length < 2) return null;

  const { lowM, highM } = heightAxis(samples);
  const yOf = point => MARGIN + ((highM - point[2]) / (highM - lowM)) * (HEIGHT - 2 * MARGIN);
  const ridge = `M${samples.map(({ x, point }) => `${x.toFixed(1)} ${yOf(point).toFixed(1)}`).join('L')}`;

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path d={`${ridge}V${HEIGHT}H${samples[0].x}Z`} fill={colors.accentHalo} />
      <Path d={ridge} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
}
