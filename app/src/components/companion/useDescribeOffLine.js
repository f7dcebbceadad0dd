import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.js';

const ROADSIDE_M = 30;

/** A function that puts into words how far off the line a stop lies. */
export function useDescribeOffLine() {
  const { t } = useTranslation();
  const format = useFormat();
  return offM =>
    offM < ROADSIDE_M
      ? t('companion.ahead.onLine')
      : t('companion.ahead.offLine', { distance: format.distance(offM) });
}
