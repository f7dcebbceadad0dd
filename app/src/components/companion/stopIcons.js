import BedDouble from 'lucide-react-native/icons/bed-double';
import Droplet from 'lucide-react-native/icons/droplet';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Star from 'lucide-react-native/icons/star';
import Tent from 'lucide-react-native/icons/tent';
import TrainFront from 'lucide-react-native/icons/train-front';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

export const STOP_ICONS = {
  water: Droplet,
  food: Utensils,
  shop: ShoppingBasket,
  campsite: Tent,
  lodging: BedDouble,
  repair: Wrench,
  station: TrainFront,
  highlight: Star,
};
