import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { fileUriOf } from '../../device/fileUri.js';
import { colors, radii } from '../../theme/index.js';

export function HighlightPhoto({ photoFile }) {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      aria-label={t('highlights.photo.label')}
      source={{ uri: fileUriOf(photoFile) }}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
});
