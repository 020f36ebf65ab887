// Each icon comes from its own module: the package's index adds 2 MB of bytecode.
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Send from 'lucide-react-native/icons/send';

export { ArrowLeft, ChevronLeft, ChevronRight, LogOut, Send };
export { default as Ban } from 'lucide-react-native/icons/ban';
export { default as Bell } from 'lucide-react-native/icons/bell';
export { default as Bug } from 'lucide-react-native/icons/bug';
export { default as CalendarDays } from 'lucide-react-native/icons/calendar-days';
export { default as CalendarOff } from 'lucide-react-native/icons/calendar-off';
export { default as CameraOff } from 'lucide-react-native/icons/camera-off';
export { default as ChartNoAxesColumn } from 'lucide-react-native/icons/chart-no-axes-column';
export { default as Check } from 'lucide-react-native/icons/check';
export { default as Circle } from 'lucide-react-native/icons/circle';
export { default as CircleAlert } from 'lucide-react-native/icons/circle-alert';
export { default as CircleCheck } from 'lucide-react-native/icons/circle-check';
export { default as CircleX } from 'lucide-react-native/icons/circle-x';
export { default as Clock } from 'lucide-react-native/icons/clock';
export { default as CloudAlert } from 'lucide-react-native/icons/cloud-alert';
export { default as CloudCheck } from 'lucide-react-native/icons/cloud-check';
export { default as CloudOff } from 'lucide-react-native/icons/cloud-off';
export { default as CloudUpload } from 'lucide-react-native/icons/cloud-upload';
export { default as Coffee } from 'lucide-react-native/icons/coffee';
export { default as Flashlight } from 'lucide-react-native/icons/flashlight';
export { default as FlashlightOff } from 'lucide-react-native/icons/flashlight-off';
export { default as FlaskConical } from 'lucide-react-native/icons/flask-conical';
export { default as Hourglass } from 'lucide-react-native/icons/hourglass';
export { default as Info } from 'lucide-react-native/icons/info';
export { default as Keyboard } from 'lucide-react-native/icons/keyboard';
export { default as Languages } from 'lucide-react-native/icons/languages';
export { default as Locate } from 'lucide-react-native/icons/locate';
export { default as Lock } from 'lucide-react-native/icons/lock';
export { default as MapIcon } from 'lucide-react-native/icons/map';
export { default as MapPin } from 'lucide-react-native/icons/map-pin';
export { default as MapPinCheck } from 'lucide-react-native/icons/map-pin-check';
export { default as MapPinOff } from 'lucide-react-native/icons/map-pin-off';
export { default as MessageSquareText } from 'lucide-react-native/icons/message-square-text';
export { default as Minus } from 'lucide-react-native/icons/minus';
export { default as Navigation } from 'lucide-react-native/icons/navigation';
export { default as Pause } from 'lucide-react-native/icons/pause';
export { default as PencilLine } from 'lucide-react-native/icons/pencil-line';
export { default as Play } from 'lucide-react-native/icons/play';
export { default as Plus } from 'lucide-react-native/icons/plus';
export { default as RefreshCw } from 'lucide-react-native/icons/refresh-cw';
export { default as ScanQrCode } from 'lucide-react-native/icons/scan-qr-code';
export { default as Settings } from 'lucide-react-native/icons/settings';
export { default as ShieldCheck } from 'lucide-react-native/icons/shield-check';
export { default as Square } from 'lucide-react-native/icons/square';
export { default as StickyNote } from 'lucide-react-native/icons/sticky-note';
export { default as Sun } from 'lucide-react-native/icons/sun';
export { default as Thermometer } from 'lucide-react-native/icons/thermometer';
export { default as Timer } from 'lucide-react-native/icons/timer';
export { default as TreePalm } from 'lucide-react-native/icons/tree-palm';
export { default as TriangleAlert } from 'lucide-react-native/icons/triangle-alert';
export { default as UserRound } from 'lucide-react-native/icons/user-round';
export { default as X } from 'lucide-react-native/icons/x';

/** The icons that are mirrored in a right-to-left layout. */
export const directionalIcons = new Set<LucideIcon>([
  ArrowLeft,
  ChevronLeft,
  ChevronRight,
  LogOut,
  Send,
]);
