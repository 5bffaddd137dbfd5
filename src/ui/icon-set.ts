// One import an icon: the package's index would put all of its icons in the bundle.
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Gem from 'lucide-react-native/icons/gem';
import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Package from 'lucide-react-native/icons/package';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import Wifi from 'lucide-react-native/icons/wifi';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

export const ICONS = {
  add: Plus,
  address: MapPin,
  alert: TriangleAlert,
  archive: Archive,
  back: ChevronLeft,
  bell: Bell,
  bellOff: BellOff,
  bookmark: Bookmark,
  calendar: Calendar,
  calendarAdd: CalendarPlus,
  chart: ChartColumn,
  check: Check,
  checkAll: CheckCheck,
  cleanup: BrushCleaning,
  close: X,
  collectionAdd: FolderPlus,
  collections: Layers,
  copy: Copy,
  diagnostics: Activity,
  down: ChevronDown,
  download: Download,
  edit: Pencil,
  expand: Maximize2,
  flight: Plane,
  folder: Folder,
  forward: ChevronRight,
  hidden: EyeOff,
  history: RotateCcwClock,
  inbox: Inbox,
  language: Languages,
  library: Images,
  link: Link,
  lock: Lock,
  more: Ellipsis,
  noPicture: ImageOff,
  open: ExternalLink,
  order: Package,
  other: Image,
  pause: Pause,
  phone: Phone,
  premium: Gem,
  price: Tag,
  receipt: ReceiptText,
  refresh: RefreshCw,
  remove: CircleMinus,
  scan: ScanText,
  search: Search,
  select: CircleCheck,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  shopping: ShoppingBag,
  snooze: AlarmClock,
  summary: TextQuote,
  trash: Trash,
  undo: Undo2,
  upload: Upload,
  wifi: Wifi,
  work: Briefcase,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};
