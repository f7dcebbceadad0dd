import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText.js';
import { Card } from '../components/Card.js';
import { Figures } from '../components/Figures.js';
import { InkPanel } from '../components/InkPanel.js';
import { PillButton } from '../components/PillButton.js';
import { Screen } from '../components/Screen.js';
import { useBackup } from '../data/backup/useBackup.js';
import { useFormat } from '../i18n/useFormat.js';
import { radii, spacing } from '../theme/index.js';
import { TaskStatus } from './Backup/TaskStatus.js';

export function BackupScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { counts, create, restore, task, ...status } = useBackup();
  const isEmpty = counts?.tours === 0 && counts.highlights === 0;
  const figures = ['tours', 'highlights', 'photos'].map(kind => ({
    label: t(`companion.backup.${kind}`),
    value: counts ? format.number(counts[kind]) : '–',
  }));

  return (
    <Screen title={t('companion.backup.title')} hasBack isScrolling>
      <AppText tone="muted">{t('companion.backup.intro')}</AppText>
      <InkPanel>
        <AppText role="heading" variant="heading">
          {t('companion.backup.createTitle')}
        </AppText>
        <Figures items={figures} />
        <AppText variant="caption" tone="muted">
          {t(isEmpty ? 'companion.backup.nothingYet' : 'companion.backup.createMessage')}
        </AppText>
        {task === 'create' && <TaskStatus {...status} />}
        <PillButton
          icon={Share}
          label={t('companion.backup.create')}
          isDisabled={isEmpty || status.isRunning}
          onPress={create}
        />
      </InkPanel>
      <Card style={styles.card}>
        <AppText role="heading" variant="heading">
          {t('companion.backup.restoreTitle')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('companion.backup.restoreMessage')}
        </AppText>
        {task === 'restore' && <TaskStatus {...status} />}
        <PillButton
          kind="plain"
          icon={ArchiveRestore}
          label={t('companion.backup.restore')}
          isDisabled={status.isRunning}
          onPress={restore}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radii.panel },
});
