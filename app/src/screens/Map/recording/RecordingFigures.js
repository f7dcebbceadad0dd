import { useTranslation } from 'react-i18next';
import { Figures } from '../../../components/Figures.js';
import { useFormat } from '../../../i18n/useFormat.js';

/** One row of the named figures: 'time', 'distance', 'speed', 'average' or 'ascent'. */
export function RecordingFigures({ figures, names, ...rowProps }) {
  const { t } = useTranslation();
  const format = useFormat();

  const writers = {
    time: () => ({ value: format.duration(figures.durationS) }),
    distance: () => format.distanceParts(figures.distanceM),
    speed: () => format.speedParts(figures.speedMs),
    average: () => format.speedParts(figures.averageMs),
    ascent: () => format.heightParts(figures.ascentM),
  };
  const items = names.map(name => ({ label: t(`recording.figures.${name}`), ...writers[name]() }));

  return <Figures items={items} {...rowProps} />;
}
