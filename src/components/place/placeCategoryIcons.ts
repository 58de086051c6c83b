import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Shovel from 'lucide-react-native/icons/shovel';

import type { PlaceCategory } from '../../domain/catalogue/place';

export const PLACE_CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  townscape: House,
  museum: Landmark,
  castle: Castle,
  monastery: Church,
  archive: Archive,
  archaeology: Shovel,
};
