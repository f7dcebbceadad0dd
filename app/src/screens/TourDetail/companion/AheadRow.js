import { useNavigation } from '@react-navigation/native';
import { longestDryStretch } from '@radblatt/shared/touring/longestDryStretch.js';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.js';
import { useFormat } from '../../../i18n/useFormat.js';

export function AheadRow({ stage, lengthM, survey }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dry = useMemo(
    () => survey.value && longestDryStretch({ lengthM, ...survey.value }),
    [lengthM, survey.value],
  );

  function describeSupplies() {
    if (survey.status !== 'ready') return t('companion.ahead.summary');
    if (!dry) return t('companion.ahead.dryUnknown');
    const isAllMapped = survey.value.unmapped.length === 0;
    return t(isAllMapped ? 'companion.ahead.dry' : 'companion.ahead.dryWhereMapped', {
      length: format.distance(dry.toM - dry.fromM),
      ...format.distanceParts(dry.fromM),
    });
  }

  return (
    <ListRow
      icon={Signpost}
      title={t('companion.ahead.title')}
      subtitle={describeSupplies()}
      onPress={() => navigation.navigate('Ahead', { stage })}
    />
  );
}
