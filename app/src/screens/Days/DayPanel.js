import { measureTrack } from '@radblatt/shared/track/measureTrack.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { ChoicePills } from '../../components/ChoicePills.js';
import { ElevationChart } from '../../components/tour/ElevationChart.js';
import { TourFigures } from '../../components/tour/TourFigures.js';
import { useTownNames } from '../../data/companion/useTownNames.js';
import { MoveNightSheet } from './MoveNightSheet.js';
import { NightRow } from './NightRow.js';

const PROFILE_HEIGHT = 96;

export function DayPanel({ plan, day, dayTrack, onChooseDay }) {
  const { t } = useTranslation();
  const [isMovingNight, setIsMovingNight] = useState(false);
  const figures = useMemo(() => measureTrack(dayTrack), [dayTrack]);
  const ends = useMemo(() => [dayTrack.geometry[0], dayTrack.geometry.at(-1)], [dayTrack]);
  const [from, to] = useTownNames(ends);
  const options = plan.days.map(({ number }) => ({
    value: number,
    label: t('companion.days.day', { number }),
  }));

  return (
    <>
      <ChoicePills
        label={t('companion.days.title')}
        options={options}
        value={day.number}
        onChange={onChooseDay}
      />
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {from && to
          ? `${from} – ${to}`
          : t('companion.days.dayOf', { number: day.number, total: plan.days.length })}
      </AppText>
      <TourFigures figures={figures} />
      {day.night && (
        <NightRow
          night={day.night}
          unmapped={plan.survey.value.unmapped}
          onMove={() => setIsMovingNight(true)}
        />
      )}
      <ElevationChart track={dayTrack} height={PROFILE_HEIGHT} />
      {isMovingNight && (
        <MoveNightSheet plan={plan} day={day} onClose={() => setIsMovingNight(false)} />
      )}
    </>
  );
}
