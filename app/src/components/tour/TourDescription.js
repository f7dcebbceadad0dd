import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clipText } from '../../data/clipText.js';
import { sizes } from '../../theme/index.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';

const MAX_UNFOLDED_CHARS = 320;
const FOLDED_CHARS = 200;

/** A long description is folded, so that it does not bury what follows it. */
export function TourDescription({ text }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (!text) return null;
  if (text.length <= MAX_UNFOLDED_CHARS) return <AppText selectable>{text}</AppText>;

  return (
    <View>
      <AppText selectable>{isOpen ? text : clipText(text, FOLDED_CHARS)}</AppText>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <AppText variant="strong" tone="accent">
          {t(isOpen ? 'tours.description.less' : 'tours.description.more')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: sizes.target, justifyContent: 'center' },
});
