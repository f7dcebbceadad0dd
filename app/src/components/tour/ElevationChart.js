import { profileOf } from '@radblatt/shared/track/profile.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { AppText } from '../AppText.js';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel.js';
import { ChartPlot } from './ChartPlot.js';
import { gradientRuns, heightAxis } from './chartShapes.js';
import { GradientKey } from './GradientKey.js';

const SAMPLE_COUNT = 161;
const SCREEN_READER_STEPS = { increment: 0.05, decrement: -0.05 };

function chartOf(track) {
  const samples = profileOf(track, SAMPLE_COUNT);
  const lengthM = samples.at(-1)?.alongM;
  const runs = lengthM > 0 ? gradientRuns(samples) : [];
  return runs.length > 0 ? { samples, runs, lengthM, axis: heightAxis(samples) } : null;
}

/** A profile coloured by gradient. `onMark` gets the `{alongM, point}` under a tap or a drag. */
export function ElevationChart({ track, height = 132, markedM = null, onMark }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const chart = useMemo(() => chartOf(track), [track]);

  if (!chart) {
    return (
      <AppText variant="caption" tone="muted">
        {t('tours.chart.noHeights')}
      </AppText>
    );
  }

  const sampleAt = share =>
    chart.samples[Math.round(Math.min(1, Math.max(0, share)) * (SAMPLE_COUNT - 1))];
  const markedShare = (markedM ?? 0) / chart.lengthM;
  const marked = markedM === null ? null : sampleAt(markedShare);
  const reading = marked && `${format.distance(markedM)} · ${format.height(marked.point[2])}`;
  const [low, high] = [format.height(chart.axis.lowM), format.height(chart.axis.highM)];

  const mark = ({ x }) => onMark?.(sampleAt(x / width));
  // Only a sideways drag marks, so that the panel still scrolls.
  const touch = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(mark),
    Gesture.Tap().withTestId('chart-tap').runOnJS(true).onStart(mark),
  );

  return (
    <View
      accessible
      role={onMark ? 'slider' : 'img'}
      aria-label={t('tours.chart.label')}
      aria-valuetext={reading ?? `${low} – ${high}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMark?.(sampleAt(markedShare + SCREEN_READER_STEPS[nativeEvent.actionName]))
      }
      style={[styles.chart, { height }]}
    >
      <View style={styles.heights}>
        <ChartLabel>{high}</ChartLabel>
        <ChartLabel>{low}</ChartLabel>
      </View>
      <View style={styles.fill}>
        <GestureDetector gesture={touch} touchAction="pan-y">
          <View
            testID="elevation-chart"
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.fill}
          >
            <ChartPlot chart={chart} width={width} height={height - LABEL_HEIGHT} marked={marked} />
          </View>
        </GestureDetector>
        <View style={styles.distances}>
          <ChartLabel>{format.number(0)}</ChartLabel>
          {reading ? (
            <ChartLabel tone="text">{reading}</ChartLabel>
          ) : (
            <GradientKey runs={chart.runs} />
          )}
          <ChartLabel>{format.distance(chart.lengthM)}</ChartLabel>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1, overflow: 'hidden' },
  heights: { alignItems: 'flex-end', justifyContent: 'space-between', paddingBottom: LABEL_HEIGHT },
  distances: { flexDirection: 'row', justifyContent: 'space-between' },
});
