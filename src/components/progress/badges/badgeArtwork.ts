import type { LucideIcon } from 'lucide-react-native';
import Anvil from 'lucide-react-native/icons/anvil';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Crown from 'lucide-react-native/icons/crown';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Footprints from 'lucide-react-native/icons/footprints';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hourglass from 'lucide-react-native/icons/hourglass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MapIcon from 'lucide-react-native/icons/map';
import Medal from 'lucide-react-native/icons/medal';
import Mountain from 'lucide-react-native/icons/mountain';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import Route from 'lucide-react-native/icons/route';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import TentTree from 'lucide-react-native/icons/tent-tree';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';

import type { BadgeId, BadgeMetric, BadgeTier } from '../../../domain/progress/badgeCatalogue';
import type { BadgeShape } from './badgeShapes';

export const BADGE_EMBLEMS: Record<BadgeId, LucideIcon> = {
  'first-step': Footprints,
  regular: CalendarCheck,
  centurion: Crown,
  spark: FlameKindling,
  'on-fire': Flame,
  unstoppable: Rocket,
  'clean-set': Crosshair,
  technician: Target,
  flawless: Gem,
  'warmed-up': Repeat,
  'rep-machine': Zap,
  endless: InfinityIcon,
  'new-best': TrendingUp,
  climber: Medal,
  champion: Trophy,
  steady: Timer,
  statue: Hourglass,
  mountain: Mountain,
  lifter: Dumbbell,
  'heavy-hauler': Weight,
  'iron-forged': Anvil,
  curious: Compass,
  explorer: MapIcon,
  'all-rounder': Globe,
  'day-one': Flag,
  'on-track': Route,
  graduate: GraduationCap,
  'weekend-start': Sunrise,
  weekender: TentTree,
  'weekend-legend': TreePalm,
};

export interface Gradient {
  light: string;
  dark: string;
}

export const TIER_METALS: Record<BadgeTier, Gradient> = {
  bronze: { light: '#F6C79B', dark: '#9A5526' },
  silver: { light: '#F1F5F9', dark: '#76869C' },
  gold: { light: '#FFEFA3', dark: '#C08410' },
};

export const METRIC_STYLES: Record<BadgeMetric, Gradient & { shape: BadgeShape }> = {
  sessionCount: { shape: 'hexagon', light: '#22D3EE', dark: '#0B4A66' },
  bestStreak: { shape: 'sun', light: '#FB923C', dark: '#8F1D14' },
  highScoreSetCount: { shape: 'shield', light: '#34D399', dark: '#064E3B' },
  repCount: { shape: 'circle', light: '#60A5FA', dark: '#1E2F8A' },
  improvedRecordCount: { shape: 'rosette', light: '#FB7185', dark: '#7F1234' },
  longestHoldSeconds: { shape: 'diamond', light: '#A78BFA', dark: '#41198A' },
  volumeKg: { shape: 'octagon', light: '#7C93B5', dark: '#172238' },
  exerciseCount: { shape: 'star', light: '#2DD4BF', dark: '#0F4A4A' },
  programDayCount: { shape: 'pentagon', light: '#E879F9', dark: '#621470' },
  weekendSessionCount: { shape: 'square', light: '#A3E635', dark: '#24540F' },
};
