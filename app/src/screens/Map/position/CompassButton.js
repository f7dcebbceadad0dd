import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMapView } from '../../../components/map/mapContext.js';
import { RoundButton } from '../../../components/RoundButton.js';
import { useFollowMode } from '../../../data/position/useFollowMode.js';
import { colors } from '../../../theme/index.js';

const NEEDLE_DP = 30;

function Needle({ color }) {
  const { heading } = useMapView();

  return (
    <View style={{ transform: [{ rotate: `${-heading}deg` }] }}>
      <Svg width={NEEDLE_DP} height={NEEDLE_DP} viewBox="0 0 30 30">
        <Path d="M15 1 20.5 15h-11Z" fill={colors.danger} />
        <Path d="M15 29 9.5 15h11Z" fill={color} />
      </Svg>
    </View>
  );
}

/** Turns the map with the rider, or back to north. Its needle always points north. */
export function CompassButton() {
  const { t } = useTranslation();
  const { isHeadingUp, toggleHeadingUp } = useFollowMode();

  return (
    <RoundButton
      kind="floating"
      icon={Needle}
      label={t(isHeadingUp ? 'position.northUp' : 'position.headingUp')}
      style={isHeadingUp && styles.turning}
      onPress={toggleHeadingUp}
    />
  );
}

const styles = StyleSheet.create({
  turning: { borderWidth: 3, borderColor: colors.accent },
});
