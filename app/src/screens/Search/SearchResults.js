import { MIN_SEARCH_CHARS } from '@radblatt/shared/limits.js';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { resultKeyOf } from '../../data/search/rankNames.js';
import { ResultRow } from './ResultRow.js';

export function SearchResults({ query, search: { status, results, isOffline, retry }, onChoose }) {
  const { t } = useTranslation();
  const isSearching = status === 'searching';

  if (status === 'idle') {
    return (
      <EmptyState
        icon={Search}
        title={t('search.intro')}
        message={t('search.hint', { letters: MIN_SEARCH_CHARS })}
      />
    );
  }
  if (status === 'failed') return <ErrorState onRetry={retry} />;
  if (results.length === 0 && isSearching) return <LoadingState label={t('search.searching')} />;
  if (results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.nothing', { query })}
        message={t(isOffline ? 'search.nothingAdviceOffline' : 'search.nothingAdvice')}
      />
    );
  }

  return (
    <View aria-busy={isSearching} style={isSearching && styles.outdated}>
      {results.map(result => (
        <ResultRow key={resultKeyOf(result)} result={result} onPress={() => onChoose(result)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
});
