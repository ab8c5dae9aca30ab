// The app's stroke icons. Each is imported by its own path, so the others stay out of the bundle.
import Activity from 'lucide-react-native/icons/activity';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Banknote from 'lucide-react-native/icons/banknote';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calculator from 'lucide-react-native/icons/calculator';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dices from 'lucide-react-native/icons/dices';
import Download from 'lucide-react-native/icons/download';
import Hash from 'lucide-react-native/icons/hash';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sigma from 'lucide-react-native/icons/sigma';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';

export { Path, Svg } from 'react-native-svg';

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
};
