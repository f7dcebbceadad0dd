import Search from 'lucide-react-native/icons/search';
import { MapLabel, mapLabelSize } from '../../components/map/MapLabel.js';
import { MapPin } from '../../components/map/MapPin.js';
import { colors } from '../../theme/index.js';
import { DropPin } from './tours/DropPin.js';

/** A search result, with its name under it. */
export function PlacePin({ place: { position, name }, onPress }) {
  return (
    <>
      <DropPin
        icon={Search}
        colour={colors.ink}
        label={name}
        position={position}
        onPress={onPress}
      />
      <MapPin position={position} size={mapLabelSize(name)} anchor="top" redrawKey={name}>
        <MapLabel isBold text={name} />
      </MapPin>
    </>
  );
}
