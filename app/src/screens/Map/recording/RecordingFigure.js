import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Figures } from '../../../components/Figures.js';

/** One figure in a column of fixed share, so that nothing shifts as the digits change. */
export function RecordingFigure({ name, value, unit, isSmall }) {
  const { t } = useTranslation();
  const item = { label: t(`recording.figures.${name}`), value, unit };

  return <Figures items={[item]} isSmall={isSmall} style={styles.column} />;
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
