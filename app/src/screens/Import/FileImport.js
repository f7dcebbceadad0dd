import { GpxRefusal } from '@radblatt/shared/gpx/GpxRefusal.js';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Screen } from '../../components/Screen.js';
import { useGpxFile } from '../../data/tours/useGpxFile.js';
import { ChooseFile } from './ChooseFile.js';
import { ImportPreview } from './ImportPreview.js';

export function FileImport({ file, onChooseAnother }) {
  const { t } = useTranslation();
  const { status, value, error, share } = useGpxFile(file);

  if (status === 'ready') return <ImportPreview gpx={value} />;
  if (status === 'failed') {
    const refusal = error instanceof GpxRefusal ? error.reason : 'unreadable';
    return <ChooseFile refusal={refusal} onChoose={onChooseAnother} />;
  }

  return (
    <Screen title={t('tours.import.title')} hasBack>
      <EmptyState icon={FileUp} title={t('tours.import.reading')} message={file.name}>
        <ProgressBar share={share} label={t('tours.import.reading')} style={styles.progress} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240 },
});
