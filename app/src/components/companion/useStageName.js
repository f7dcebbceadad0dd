import { useTranslation } from 'react-i18next';

/** "Day 2 · Iller cycle route", or the tour's name alone for the whole of it. */
export function useStageName(tourName, day) {
  const { t } = useTranslation();
  return day ? `${t('companion.days.day', { number: day.number })} · ${tourName}` : tourName;
}
