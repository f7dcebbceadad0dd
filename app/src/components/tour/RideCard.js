import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import { AppText } from '../AppText.js';
import { BackButton } from '../BackButton.js';
import { CycleMap } from '../map/CycleMap.js';
import { MapWithPanel } from '../MapWithPanel.js';
import { useScreenInsets } from '../useScreenInsets.js';
import { ElevationChart } from './ElevationChart.js';
import { ProfileMark } from './ProfileMark.js';
import { TourDescription } from './TourDescription.js';
import { TourFigures } from './TourFigures.js';
import { TourLine } from './TourLine.js';

const CHART_DP = 112;

/**
 * A whole screen for one tour: its line on the map, over an ink panel with its figures and profile.
 * `summary` is `{name, bbox, lengthKm, ascentM, descentM}`. The children follow the description.
 */
export function RideCard({
  summary,
  track,
  caption,
  description,
  titleAction,
  mapAction,
  footer,
  panelShare = 0.6,
  children,
}) {
  const insets = useScreenInsets();
  const [lastMark, setLastMark] = useState(null);
  // A mark means nothing on another line, such as the same tour turned round.
  const mark = lastMark?.track === track ? lastMark : null;

  const map = (
    <CycleMap initialView={{ bbox: summary.bbox }} padding={{ top: insets.top + sizes.target }}>
      <TourLine track={track} />
      <ProfileMark position={mark?.point} />
    </CycleMap>
  );

  const overlay = (
    <View style={styles.mapActions}>
      <BackButton kind="floating" />
      {mapAction}
    </View>
  );

  const panel = (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
          <AppText role="heading" variant="heading">
            {summary.name}
          </AppText>
        </View>
        {titleAction}
      </View>
      <TourFigures figures={summary} />
      <ElevationChart
        track={track}
        height={CHART_DP}
        markedM={mark?.alongM}
        onMark={sample => setLastMark({ ...sample, track })}
      />
      <TourDescription text={description} />
      {children}
    </>
  );

  return (
    <MapWithPanel
      map={map}
      overlay={overlay}
      panel={panel}
      footer={footer}
      panelShare={panelShare}
    />
  );
}

const styles = StyleSheet.create({
  mapActions: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
});
