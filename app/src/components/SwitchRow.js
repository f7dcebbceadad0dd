import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../theme/index.js';
import { ListRow } from './ListRow.js';
import { useSurface } from './Surface.js';

/** The whole row is the switch: the control alone is too small for a gloved thumb. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const surface = useSurface();

  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.control}>
          <Switch
            value={value}
            thumbColor={colors.white}
            trackColor={{ true: colors.accent, false: surface.line }}
            ios_backgroundColor={surface.line}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  control: { pointerEvents: 'none' },
});
