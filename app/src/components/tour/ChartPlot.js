import { memo } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { gradientColors } from '../../theme/gradientColors.js';
import { colors } from '../../theme/index.js';

const MARK_RADIUS = 6;
const FOOT_DP = 6;

function scalesOf({ lengthM, axis: { lowM, highM } }, width, height) {
  const rangeDp = height - FOOT_DP - MARK_RADIUS;
  return {
    xOf: ({ alongM }) => (alongM / lengthM) * width,
    yOf: ({ point }) => MARK_RADIUS + ((highM - (point[2] ?? lowM)) / (highM - lowM)) * rangeDp,
  };
}

const Terrain = memo(function Terrain({ chart, width, height }) {
  const { xOf, yOf } = scalesOf(chart, width, height);

  return chart.runs.map(({ band, samples }) => {
    const ridge = `M${samples.map(at => `${xOf(at).toFixed(1)} ${yOf(at).toFixed(1)}`).join('L')}`;
    const fill = gradientColors[band];
    return (
      <G key={samples[0].alongM}>
        <Path
          d={`${ridge}V${height}H${xOf(samples[0])}Z`}
          fill={fill}
          stroke={fill}
          strokeWidth={0.5}
        />
        <Path d={ridge} fill="none" stroke={colors.white} strokeWidth={1.5} strokeLinecap="round" />
      </G>
    );
  });
});

/** The profile's drawing, with a cursor at the `marked` sample. */
export function ChartPlot({ chart, width, height, marked }) {
  const { xOf, yOf } = scalesOf(chart, width, height);
  const markX = marked && Math.min(width - MARK_RADIUS, Math.max(MARK_RADIUS, xOf(marked)));

  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={MARK_RADIUS} y2={MARK_RADIUS} stroke={colors.inkLine} />
      <Terrain chart={chart} width={width} height={height} />
      {marked && (
        <>
          <Line x1={markX} x2={markX} y1={0} y2={height} stroke={colors.white} strokeWidth={1.5} />
          <Circle
            cx={markX}
            cy={yOf(marked)}
            r={MARK_RADIUS - 1}
            fill={colors.accent}
            stroke={colors.white}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
