import { MAX_GPX_MB } from '@radblatt/shared/gpx/GpxRefusal.js';
import { MAX_GPX_POINTS } from '@radblatt/shared/limits.js';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Asks for a file: the first, or another after a `refusal`. */
export function ChooseFile({ refusal, onChoose }) {
  const { t } = useTranslation();
  const limits = { megabytes: MAX_GPX_MB, points: useFormat().number(MAX_GPX_POINTS) };

  return (
    <Screen title={t('tours.import.title')} hasBack>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centred}>
        {refusal ? (
          <EmptyState
            icon={FileX}
            title={t(`tours.import.refusals.${refusal}.title`, limits)}
            message={t(`tours.import.refusals.${refusal}.advice`)}
            actionLabel={t('tours.import.chooseAnother')}
            onAction={onChoose}
          />
        ) : (
          <EmptyState
            icon={FileUp}
            title={t('tours.import.intro')}
            message={t('tours.import.limits', limits)}
            actionLabel={t('tours.import.choose')}
            onAction={onChoose}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1 },
});
