import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.js';
import { Figures } from '../Figures.js';

export function TourFigures({ figures: { lengthKm, ascentM, descentM }, ...figuresProps }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Figures
      items={[
        { label: t('tours.figures.length'), ...format.distanceParts(lengthKm * 1000) },
        { label: t('tours.figures.ascent'), ...format.heightParts(ascentM) },
        { label: t('tours.figures.descent'), ...format.heightParts(descentM) },
      ]}
      {...figuresProps}
    />
  );
}
