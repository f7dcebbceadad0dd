import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { isPassing } from '../../data/downloads/failures.js';
import { spaceNeededFor } from '../../data/downloads/fetchPackage.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Why a region is hidden, or why its download has stopped. */
export function RegionNotice({
  region: { packageBytes },
  status: { failure, isLapsed, progress },
}) {
  const { t } = useTranslation();
  const format = useFormat();

  if (isLapsed) return <Notice tone="warning" message={t('store.lapsed')} />;
  if (!failure) return null;

  const size = format.bytes(spaceNeededFor(packageBytes) - progress * packageBytes);
  return (
    <Notice
      tone={isPassing(failure) ? 'warning' : 'danger'}
      title={t(`store.failures.${failure}.title`)}
      message={t(`store.failures.${failure}.advice`, { size })}
    />
  );
}
