import { View } from 'react-native';
import { ListRow } from '../../components/ListRow.js';

/** A sheet's `{icon, title, subtitle, onPress}` rows, less any that are false. Each closes it. */
export function Menu({ choices, onClose }) {
  return (
    <View>
      {choices.filter(Boolean).map(({ onPress, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          aria-label={row.title}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  );
}
