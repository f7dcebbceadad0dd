import { dayCountFor, maxDayCount } from '@radblatt/shared/touring/splitIntoDays.js';
import { UNIT_SYSTEMS } from '@radblatt/shared/units.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ChoicePills } from '../../components/ChoicePills.js';
import { Notice } from '../../components/Notice.js';
import { PillButton } from '../../components/PillButton.js';
import { useFormat } from '../../i18n/useFormat.js';
import { Stepper } from './Stepper.js';

// In kilometres or miles.
const DAY_LENGTHS = { min: 5, max: 300, step: 5 };
const USUAL_DAY_LENGTHS = { metric: 60, imperial: 40 };

export function SplitForm({ tourName, lengthM, isAllMapped, onSplit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = UNIT_SYSTEMS[format.units].long;
  const [mode, setMode] = useState('byCount');
  const [dayLength, setDayLength] = useState(USUAL_DAY_LENGTHS[format.units]);
  const countByLength = dayCountFor(lengthM, dayLength * unit.metres);
  const [chosenCount, setChosenCount] = useState(Math.max(2, countByLength));

  const count = mode === 'byCount' ? chosenCount : countByLength;
  const distance = format.distance(lengthM / count);
  const modes = ['byCount', 'byLength'].map(value => ({
    value,
    label: t(`companion.days.${value}`, { unit: unit.symbol }),
  }));

  return (
    <>
      <View>
        <AppText variant="eyebrow" tone="muted" numberOfLines={1}>
          {tourName}
        </AppText>
        <AppText role="heading" variant="heading">
          {t('companion.days.title')}
        </AppText>
      </View>
      <ChoicePills
        label={t('companion.days.splitBy')}
        options={modes}
        value={mode}
        onChange={setMode}
      />
      {mode === 'byCount' ? (
        <Stepper
          value={count}
          min={2}
          max={maxDayCount(lengthM)}
          text={t('companion.days.count', { count })}
          caption={t('companion.days.average', { distance })}
          onChange={setChosenCount}
        />
      ) : (
        <Stepper
          {...DAY_LENGTHS}
          value={dayLength}
          text={`${dayLength} ${unit.symbol}`}
          caption={t('companion.days.summary', { count, distance })}
          onChange={setDayLength}
        />
      )}
      {isAllMapped ? (
        <AppText variant="caption" tone="muted">
          {t('companion.days.method')}
        </AppText>
      ) : (
        <Notice tone="warning" message={t('companion.days.bedsUnknown')} />
      )}
      <PillButton
        label={t('companion.days.split', { count })}
        isDisabled={count < 2}
        onPress={() => onSplit(count)}
      />
    </>
  );
}
