import { bedsAround } from '@radblatt/shared/touring/moveNight.js';
import { nightAt } from '@radblatt/shared/touring/splitIntoDays.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { StopRow } from '../../components/companion/StopRow.js';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { useTownNames } from '../../data/companion/useTownNames.js';

export function MoveNightSheet({ plan, day, onClose }) {
  const { t } = useTranslation();
  const { nights, course, survey } = plan;
  const nightIndex = day.number - 1;
  const beds = useMemo(
    () => bedsAround(nightIndex, { stops: survey.value.stops, nights, lengthM: course.lengthM }),
    [nightIndex, survey.value, nights, course],
  );
  const positions = useMemo(() => beds.map(({ place }) => [place.lon, place.lat]), [beds]);
  const townNames = useTownNames(positions);

  function handleChoose(stop) {
    plan.moveNight(nightIndex, nightAt(stop));
    onClose();
  }

  return (
    <Sheet
      eyebrow={t('companion.days.day', { number: day.number })}
      title={t('companion.days.moveNight')}
      onClose={onClose}
    >
      <AppText variant="caption" tone="muted">
        {t('companion.days.moveHint')}
      </AppText>
      {beds.length === 0 && <Notice message={t('companion.days.noBeds')} />}
      <View>
        {beds.map((stop, index) => (
          <StopRow
            key={index}
            stop={stop}
            fromM={day.fromM}
            townName={townNames[index]}
            isChosen={stop.alongM === day.night.alongM}
            onPress={() => handleChoose(stop)}
          />
        ))}
      </View>
    </Sheet>
  );
}
