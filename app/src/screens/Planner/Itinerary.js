import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { WarningBadge } from './WarningBadge.js';
import { BADGE_DP, WaypointBadge } from './WaypointBadge.js';
import { isFinish, roleName } from './waypointRoles.js';

function Row({ symbol, value, onPress, children }) {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View style={styles.symbol}>{symbol}</View>
      <View style={styles.text}>{children}</View>
      {value && (
        <AppText variant="caption" tone="muted">
          {value}
        </AppText>
      )}
    </Touchable>
  );
}

/** The plan in riding order: each waypoint, the leg after it, and what to watch for on that leg. */
export function Itinerary({ waypoints, legs, onWaypointPress, onLegPress, onWarningPress }) {
  const { t } = useTranslation();
  const format = useFormat();

  const legRows = (leg, index) => (
    <>
      <Row symbol={<View style={styles.line} />} onPress={() => onLegPress(index, leg.middle)}>
        <AppText variant="caption" tone={leg.mode === 'unrouted' ? 'danger' : 'muted'}>
          {`${format.distance(leg.lengthM)} · ${t(`planner.modes.${leg.mode}`)}`}
        </AppText>
      </Row>
      {leg.details?.warnings.map(({ kind, startKm, lengthKm, position }) => (
        <Row
          key={`${kind} ${startKm}`}
          symbol={<WarningBadge kind={kind} />}
          value={format.distance(leg.startM + startKm * 1000)}
          onPress={() => onWarningPress(position)}
        >
          <AppText variant="caption">
            {`${t(`planner.warnings.${kind}`)} · ${format.distance(Math.max(lengthKm * 1000, 10))}`}
          </AppText>
        </Row>
      ))}
    </>
  );

  return (
    <View>
      <AppText role="heading" variant="eyebrow" tone="muted">
        {t('planner.itinerary')}
      </AppText>
      {waypoints.map(({ id, name, alongM }, index) => (
        <Fragment key={id}>
          <Row
            symbol={<WaypointBadge number={index + 1} isFinish={isFinish(index, waypoints)} />}
            value={index > 0 && format.distance(alongM)}
            onPress={() => onWaypointPress(index)}
          >
            <AppText variant="strong" numberOfLines={1}>
              {name ?? roleName(t, index, waypoints)}
            </AppText>
          </Row>
          {legs[index] && legRows(legs[index], index)}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.target },
  symbol: { width: BADGE_DP, alignItems: 'center' },
  text: { flex: 1 },
  line: {
    width: 3,
    height: sizes.target,
    borderRadius: radii.pill,
    backgroundColor: colors.inkLine,
  },
});
