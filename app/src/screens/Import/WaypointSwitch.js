import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useFormat } from '../../i18n/useFormat.js';

// Highlights are deleted one by one, so a file that is really a database of places is not let in.
const MAX_WAYPOINTS_TAKEN = 1000;

export function WaypointSwitch({ count, value, onChange }) {
  const { t } = useTranslation();
  const limit = useFormat().number(MAX_WAYPOINTS_TAKEN);
  const isTooMany = count > MAX_WAYPOINTS_TAKEN;

  return (
    <SwitchRow
      title={t('tours.import.takeWaypoints', { count })}
      subtitle={isTooMany ? t('tours.import.tooManyWaypoints', { limit }) : undefined}
      isDisabled={isTooMany}
      value={value}
      onChange={onChange}
    />
  );
}
