import Bug from 'lucide-react-native/icons/bug';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Citrus from 'lucide-react-native/icons/citrus';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Pill from 'lucide-react-native/icons/pill';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';

import type { AdviceTopic } from '@/lib/advice';
import type { IconSource } from '@/ui/Icon';

export const ADVICE_ICONS: Record<AdviceTopic, IconSource> = {
  ammonia: Wind,
  dewormer: Pill,
  salinity: TriangleAlert,
  irritant: TriangleAlert,
  highFat: TriangleAlert,
  overheating: Thermometer,
  herbicide: SprayCan,
  acidity: Citrus,
  alkalinity: FlaskConical,
  compaction: Layers,
  pestAttraction: Bug,
  tooWet: Droplets,
  tooDry: Droplet,
  foodWithoutBedding: Package,
  unknownMoisture: CircleHelp,
};
