import { searchEndpoint } from '@radblatt/shared/api/search.js';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../components/BackButton.js';
import { ListBesideMap } from '../components/ListBesideMap.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SearchField } from '../components/SearchField.js';
import { useSearch } from '../data/search/useSearch.js';
import { spacing } from '../theme/index.js';
import { SearchMap } from './Search/SearchMap.js';
import { SearchResults } from './Search/SearchResults.js';
import { useChooseResult } from './Search/useChooseResult.js';

const MAX_QUERY_CHARS = searchEndpoint.query.shape.q.maxLength;

export function SearchScreen({ route }) {
  const { t } = useTranslation();
  const { purpose } = route.params;
  const [text, setText] = useState('');
  const search = useSearch(text, { isPointsOnly: purpose === 'waypoint' });
  const chooseResult = useChooseResult(purpose);

  return (
    <ListBesideMap map={<SearchMap results={search.results} onChoose={chooseResult} />}>
      <Screen>
        <View style={styles.bar}>
          <BackButton />
          <SearchField
            label={t(`search.field.${purpose}`)}
            value={text}
            maxLength={MAX_QUERY_CHARS}
            autoFocus
            onChangeText={setText}
            style={styles.field}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.results}
        >
          {search.isOffline && (
            <Notice
              icon={WifiOff}
              title={t('search.offline')}
              message={t('search.offlineScope')}
              style={styles.notice}
            />
          )}
          <SearchResults query={text.trim()} search={search} onChoose={chooseResult} />
        </ScrollView>
      </Screen>
    </ListBesideMap>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  field: { flex: 1 },
  results: { flexGrow: 1, paddingBottom: spacing.lg },
  notice: { marginHorizontal: spacing.md },
});
