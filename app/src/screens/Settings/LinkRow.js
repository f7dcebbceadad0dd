import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { ListRow } from '../../components/ListRow.js';
import { useServices } from '../../data/ServicesContext.js';
import { useToast } from '../../data/toasts/useToast.js';
import { colors, sizes } from '../../theme/index.js';

/** A row that leads into another app: the browser, or mail. */
export function LinkRow({ url, ...rowProps }) {
  const { device } = useServices();
  const toast = useToast();

  const address = url.replace(/^mailto:|^https:\/\/|\?.*$/g, '');
  const handlePress = () =>
    device.links.open(url).catch(() => toast('settings.linkNotOpened', { values: { address } }));

  return (
    <ListRow
      role="link"
      trailing={<ArrowUpRight color={colors.muted} size={sizes.smallIcon} />}
      onPress={handlePress}
      {...rowProps}
    />
  );
}
