import { useNavigation } from '@react-navigation/native';
import { maxDayCount } from '@radblatt/shared/touring/splitIntoDays.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.js';
import { useFormat } from '../../../i18n/useFormat.js';

export function DaysRow({ tourId, lengthM, nights }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const count = nights.length + 1;

  if (maxDayCount(lengthM) < 2) return null;

  return (
    <ListRow
      icon={CalendarDays}
      title={t('companion.days.title')}
      subtitle={
        count > 1
          ? t('companion.days.summary', { count, distance: format.distance(lengthM / count) })
          : t('companion.days.invitation')
      }
      onPress={() => navigation.navigate('Days', { tourId })}
    />
  );
}
