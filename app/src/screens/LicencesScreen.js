import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText.js';
import { ListRow } from '../components/ListRow.js';
import { Screen } from '../components/Screen.js';
import { Sheet } from '../components/Sheet.js';
import { spacing } from '../theme/index.js';
import libraries from './Licences/licences.json' with { type: 'json' };

export function LicencesScreen() {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);

  return (
    <Screen hasBack title={t('settings.licences.title')}>
      <FlashList
        data={libraries}
        keyExtractor={library => library.name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<AppText tone="muted">{t('settings.licences.intro')}</AppText>}
        ListHeaderComponentStyle={styles.intro}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.licence ?? t('settings.licences.unnamed')}
            onPress={() => setOpened(item)}
          />
        )}
      />
      {opened && (
        <Sheet eyebrow={opened.licence} title={opened.name} onClose={() => setOpened(null)}>
          <AppText variant="caption">
            {opened.text ?? t('settings.licences.noText', { licence: opened.licence })}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  intro: { paddingBottom: spacing.md },
});
