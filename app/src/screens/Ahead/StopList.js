import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StopRow } from '../../components/companion/StopRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { aheadRows } from './aheadRows.js';

export function StopList({ survey, fromM, kinds, shownPlace, onShow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = useMemo(() => aheadRows(survey, { fromM, kinds }), [survey, fromM, kinds]);

  const renderRow = ({ item: { stop, unmapped } }) =>
    stop ? (
      <StopRow
        stop={stop}
        fromM={fromM}
        isChosen={stop.place === shownPlace}
        accessibilityHint={t('companion.ahead.showHint')}
        onPress={() => onShow(stop.place)}
      />
    ) : (
      <Notice
        tone="warning"
        title={t('companion.ahead.unmapped', {
          distance: format.distance(unmapped.toM - Math.max(fromM, unmapped.fromM)),
        })}
        message={t('companion.ahead.unmappedMessage')}
        style={styles.unmapped}
      />
    );

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => (row.stop ? 'stop' : 'unmapped')}
      renderItem={renderRow}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          title={t('companion.ahead.none')}
          message={t(kinds.length > 0 ? 'companion.ahead.tryOthers' : 'companion.ahead.noneAtAll')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  unmapped: { margin: spacing.sm },
});
