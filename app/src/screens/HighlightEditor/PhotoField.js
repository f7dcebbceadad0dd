import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow.js';
import { HighlightPhoto } from '../../components/highlight/HighlightPhoto.js';
import { PillButton } from '../../components/PillButton.js';
import { RoundButton } from '../../components/RoundButton.js';
import { useServices } from '../../data/ServicesContext.js';
import { useToast } from '../../data/toasts/useToast.js';
import { spacing } from '../../theme/index.js';

export function PhotoField({ photoFile, onChange }) {
  const { t } = useTranslation();
  const { pickers } = useServices().device;
  const toast = useToast();

  const pickPhoto = () =>
    pickers.pickPhoto().then(
      picked => picked && onChange(picked),
      () => toast('highlights.photo.failed', { tone: 'danger' }),
    );

  if (!photoFile) {
    return (
      <PillButton
        kind="plain"
        icon={ImagePlus}
        label={t('highlights.photo.add')}
        onPress={pickPhoto}
      />
    );
  }

  return (
    <View>
      <HighlightPhoto photoFile={photoFile} />
      <ButtonRow style={styles.actions}>
        <RoundButton
          kind="floating"
          icon={ImagePlus}
          label={t('highlights.photo.change')}
          onPress={pickPhoto}
        />
        <RoundButton
          kind="floating"
          icon={X}
          label={t('highlights.photo.remove')}
          onPress={() => onChange(null)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
