import Binoculars from 'lucide-react-native/icons/binoculars';
import Coffee from 'lucide-react-native/icons/coffee';
import Star from 'lucide-react-native/icons/star';
import Tent from 'lucide-react-native/icons/tent';
import Wrench from 'lucide-react-native/icons/wrench';

export const CATEGORY_ICONS = {
  view: Binoculars,
  cafe: Coffee,
  campsite: Tent,
  repair: Wrench,
  other: Star,
};
