import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { useStageName } from '../../components/companion/useStageName.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { useRiddenM } from '../../data/companion/useRiddenM.js';
import { useSurvey } from '../../data/companion/useSurvey.js';
import { spacing } from '../../theme/index.js';
import { KindFilter } from './KindFilter.js';
import { StopList } from './StopList.js';

export function AheadPanel({ stage, tourName, course, shownPlace, onShow }) {
  const { t } = useTranslation();
  const stageName = useStageName(tourName, stage.day);
  const survey = useSurvey(course);
  const riddenM = useRiddenM(stage);
  const [kinds, setKinds] = useState([]);

  return (
    <>
      <View style={styles.header}>
        <AppText variant="eyebrow" tone="muted" numberOfLines={1}>
          {stageName}
        </AppText>
        <AppText role="heading" variant="heading">
          {t('companion.ahead.title')}
        </AppText>
      </View>
      <KindFilter kinds={kinds} onChange={setKinds} />
      {survey.status === 'loading' && <LoadingState />}
      {survey.status === 'failed' && (
        <ErrorState message={t('companion.surveyFailed')} onRetry={survey.reload} />
      )}
      {survey.status === 'ready' && (
        <StopList
          key={kinds.join()}
          survey={survey.value}
          fromM={riddenM}
          kinds={kinds}
          shownPlace={shownPlace}
          onShow={onShow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
