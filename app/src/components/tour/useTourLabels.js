import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectCatalogueRegions } from '../../data/regions/regionSelectors.js';
import { regionsOfTour } from '../../data/tours/tourRegions.js';
import { useFormat } from '../../i18n/useFormat.js';

/** What kind of tour it is, where and when it was made, and its description, in the rider's language. */
export function useTourLabels(tour) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const [region] = regionsOfTour(tour, useSelector(selectCatalogueRegions));
  const facts = [
    region?.name,
    tour.createdAt && format.date(tour.createdAt),
    tour.durationS && t('tours.duration', { time: format.duration(tour.durationS) }),
  ];

  return {
    kind: t(`tours.kinds.${tour.origin ?? tour.type}`),
    facts: facts.filter(Boolean).join(' · '),
    description: tour.descriptions?.[i18n.language] ?? tour.description,
  };
}
