// The browser's version of the icons: plain SVG, which keeps react-native-svg out of start-up.
import Activity from 'lucide-react/icons/activity';
import ArrowRightLeft from 'lucide-react/icons/arrow-right-left';
import Banknote from 'lucide-react/icons/banknote';
import Bookmark from 'lucide-react/icons/bookmark';
import Calculator from 'lucide-react/icons/calculator';
import Calendar from 'lucide-react/icons/calendar';
import ChartLine from 'lucide-react/icons/chart-line';
import ChartPie from 'lucide-react/icons/chart-pie';
import Check from 'lucide-react/icons/check';
import ChevronDown from 'lucide-react/icons/chevron-down';
import ChevronLeft from 'lucide-react/icons/chevron-left';
import ChevronRight from 'lucide-react/icons/chevron-right';
import ChevronUp from 'lucide-react/icons/chevron-up';
import ClipboardList from 'lucide-react/icons/clipboard-list';
import Dices from 'lucide-react/icons/dices';
import Download from 'lucide-react/icons/download';
import Hash from 'lucide-react/icons/hash';
import History from 'lucide-react/icons/history';
import Info from 'lucide-react/icons/info';
import Layers from 'lucide-react/icons/layers';
import Minus from 'lucide-react/icons/minus';
import MoveVertical from 'lucide-react/icons/move-vertical';
import Pencil from 'lucide-react/icons/pencil';
import Percent from 'lucide-react/icons/percent';
import Plus from 'lucide-react/icons/plus';
import Receipt from 'lucide-react/icons/receipt';
import RefreshCw from 'lucide-react/icons/refresh-cw';
import Scale from 'lucide-react/icons/scale';
import Search from 'lucide-react/icons/search';
import Settings from 'lucide-react/icons/settings';
import Shield from 'lucide-react/icons/shield';
import ShieldAlert from 'lucide-react/icons/shield-alert';
import Sigma from 'lucide-react/icons/sigma';
import Sprout from 'lucide-react/icons/sprout';
import Target from 'lucide-react/icons/target';
import Trash from 'lucide-react/icons/trash';
import TrendingUp from 'lucide-react/icons/trending-up';
import TriangleAlert from 'lucide-react/icons/triangle-alert';
import Umbrella from 'lucide-react/icons/umbrella';
import Upload from 'lucide-react/icons/upload';
import X from 'lucide-react/icons/x';

import type { ICONS as PHONE_ICONS } from './glyphs';

export const Path = 'path';
export const Svg = 'svg';

export const ICONS = {
  activity: Activity,
  'arrow-right-left': ArrowRightLeft,
  banknote: Banknote,
  bookmark: Bookmark,
  calculator: Calculator,
  calendar: Calendar,
  'chart-line': ChartLine,
  'chart-pie': ChartPie,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'clipboard-list': ClipboardList,
  dices: Dices,
  download: Download,
  hash: Hash,
  history: History,
  info: Info,
  layers: Layers,
  minus: Minus,
  'move-vertical': MoveVertical,
  pencil: Pencil,
  percent: Percent,
  plus: Plus,
  receipt: Receipt,
  'refresh-cw': RefreshCw,
  scale: Scale,
  search: Search,
  settings: Settings,
  shield: Shield,
  'shield-alert': ShieldAlert,
  sigma: Sigma,
  sprout: Sprout,
  target: Target,
  trash: Trash,
  'trending-up': TrendingUp,
  'triangle-alert': TriangleAlert,
  umbrella: Umbrella,
  upload: Upload,
  x: X,
} satisfies Record<keyof typeof PHONE_ICONS, unknown>;
