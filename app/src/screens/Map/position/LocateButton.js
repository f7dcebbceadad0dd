import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RoundButton } from '../../../components/RoundButton.js';
import { useFollowMode } from '../../../data/position/useFollowMode.js';
import { useRoughPosition } from '../../../data/position/usePosition.js';

function Searching({ color }) {
  return <ActivityIndicator color={color} />;
}

export function LocateButton() {
  const { t } = useTranslation();
  const { isFollowing, locate } = useFollowMode();
  const hasPosition = useRoughPosition() !== null;

  const followingIcon = hasPosition ? LocateFixed : Searching;

  return (
    <RoundButton
      kind={isFollowing ? 'accent' : 'floating'}
      icon={isFollowing ? followingIcon : Locate}
      label={t('position.locate')}
      aria-selected={isFollowing}
      aria-busy={isFollowing && !hasPosition}
      onPress={locate}
    />
  );
}
