import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { ElevationChart } from '../../components/tour/ElevationChart.js';
import { usePlan, usePlanActions } from '../../data/planner/usePlanner.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { surfaceColors, trafficColors } from '../../theme/plannerColors.js';
import { Itinerary } from './Itinerary.js';
import { ShareBar } from './ShareBar.js';

const CHART_DP = 104;

/** Everything that the panel says about a plan, after its three figures. */
export function PlanDetails({ markedM, onMark, ...itineraryProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { track, waypoints, legs, figures, summary } = usePlan();
  const actions = usePlanActions();

  const warningKinds = [...new Set(summary.warnings.map(({ kind }) => kind))];

  return (
    <>
      {summary.notRoutedKm > 0 && (
        <Notice
          tone={summary.canRetry ? 'warning' : 'info'}
          icon={RouteOff}
          message={t('planner.notRouted', {
            distance: format.distance(summary.notRoutedKm * 1000),
          })}
          actionLabel={summary.canRetry ? t('planner.retry') : null}
          onAction={actions.retry}
        />
      )}
      {figures.ascentM === null ? (
        <AppText variant="caption" tone="muted">
          {t(summary.isRouting ? 'planner.findingRoute' : 'planner.noHeights')}
        </AppText>
      ) : (
        <ElevationChart track={track} height={CHART_DP} markedM={markedM} onMark={onMark} />
      )}
      {warningKinds.length > 0 && (
        <Notice
          tone="warning"
          message={t('planner.warnings.summary', {
            kinds: warningKinds.map(kind => t(`planner.warnings.${kind}`)).join(' · '),
          })}
        />
      )}
      <View style={styles.sections}>
        {summary.routedKm > 0 && (
          <>
            <ShareBar topic="surface" kmByKind={summary.surfaceKm} colours={surfaceColors} />
            <ShareBar topic="traffic" kmByKind={summary.trafficKm} colours={trafficColors} />
            <AppText variant="caption">
              {t('planner.signposted', {
                share: format.percent(summary.signpostedKm / figures.lengthKm),
              })}
            </AppText>
          </>
        )}
        <Itinerary waypoints={waypoints} legs={legs} {...itineraryProps} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
});
