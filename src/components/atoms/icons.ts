// Each icon is imported by its path, because the package root would add all of them to the bundle.
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import Headphones from 'lucide-react-native/icons/headphones';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Newspaper from 'lucide-react-native/icons/newspaper';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WholeWord from 'lucide-react-native/icons/whole-word';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  alert: CircleAlert,
  arrow: ArrowRight,
  back: ChevronLeft,
  bell: Bell,
  book: BookOpen,
  calendar: Calendar,
  cards: Layers,
  check: Check,
  checkCircle: CircleCheck,
  circle: Circle,
  clear: CircleX,
  close: X,
  collapse: ChevronUp,
  conversation: MessageCircle,
  document: FileText,
  download: Download,
  exam: ClipboardCheck,
  expand: ChevronDown,
  flag: Flag,
  flame: Flame,
  forward: RotateCw,
  globe: Globe,
  grid: LayoutGrid,
  headphones: Headphones,
  hidden: EyeOff,
  home: House,
  info: Info,
  keyboard: Keyboard,
  lock: Lock,
  mail: Mail,
  megaphone: Megaphone,
  microphone: Mic,
  microphoneOff: MicOff,
  newspaper: Newspaper,
  next: ChevronRight,
  notebook: NotebookPen,
  offline: WifiOff,
  pause: Pause,
  pen: PenLine,
  play: Play,
  premium: Crown,
  puzzle: Puzzle,
  radio: Radio,
  repeat: Repeat,
  rewind: RotateCcw,
  save: BookmarkPlus,
  saved: BookmarkCheck,
  search: Search,
  send: ArrowUp,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  signOut: LogOut,
  skipBack: SkipBack,
  skipForward: SkipForward,
  sparkles: Sparkles,
  speaker: Volume2,
  stop: Square,
  sync: RefreshCw,
  target: Target,
  theme: MoonStar,
  timer: Timer,
  tip: Lightbulb,
  transfer: ArrowUpDown,
  translate: Languages,
  trash: Trash2,
  undo: Undo2,
  unlock: LockOpen,
  user: User,
  visible: Eye,
  waveform: AudioLines,
  word: WholeWord,
};
