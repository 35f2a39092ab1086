// Icons are imported one by one: the package's index adds 8 MB to the bundle.
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import AddSquare from 'iconsax-react-nativejs/dist/esm/AddSquare';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Briefcase from 'iconsax-react-nativejs/dist/esm/Briefcase';
import Brush2 from 'iconsax-react-nativejs/dist/esm/Brush2';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Data from 'iconsax-react-nativejs/dist/esm/Data';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Element3 from 'iconsax-react-nativejs/dist/esm/Element3';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import ImportCurve from 'iconsax-react-nativejs/dist/esm/ImportCurve';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Lifebuoy from 'iconsax-react-nativejs/dist/esm/Lifebuoy';
import Link1 from 'iconsax-react-nativejs/dist/esm/Link1';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import MessageText from 'iconsax-react-nativejs/dist/esm/MessageText';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import ReceiptItem from 'iconsax-react-nativejs/dist/esm/ReceiptItem';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import RowVertical from 'iconsax-react-nativejs/dist/esm/RowVertical';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import Setting from 'iconsax-react-nativejs/dist/esm/Setting';
import ShoppingCart from 'iconsax-react-nativejs/dist/esm/ShoppingCart';
import Stop from 'iconsax-react-nativejs/dist/esm/Stop';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import Whatsapp from 'iconsax-react-nativejs/dist/esm/Whatsapp';

export const ICONS = {
  add: Add,
  addCircle: AddCircle,
  addSquare: AddSquare,
  back: ArrowLeft2,
  branding: Brush2,
  briefcase: Briefcase,
  call: Call,
  cart: ShoppingCart,
  catalog: Box,
  chart: ChartSquare,
  check: TickCircle,
  checkboxOff: Stop,
  checkboxOn: TickSquare,
  chevronDown: ArrowDown2,
  chevronRight: ArrowRight2,
  clock: Clock,
  close: CloseCircle,
  customers: Profile2User,
  danger: Danger,
  document: DocumentText,
  download: ImportCurve,
  edit: Edit2,
  email: Sms,
  erp: Data,
  eye: Eye,
  eyeSlash: EyeSlash,
  grid: Element3,
  home: Home2,
  image: Gallery,
  imageAdd: GalleryAdd,
  info: InfoCircle,
  link: Link1,
  list: RowVertical,
  location: Location,
  lock: Lock1,
  maximize: Maximize4,
  menu: Category,
  minus: Minus,
  offline: CloudCross,
  orders: ReceiptItem,
  paste: ClipboardText,
  refresh: Refresh,
  repeat: Repeat,
  script: MessageText,
  search: SearchNormal1,
  sellers: People,
  send: Send2,
  settings: Setting,
  signOut: Logout,
  support: Lifebuoy,
  sync: CloudChange,
  trash: Trash,
  userAdd: UserAdd,
  userRemove: UserRemove,
  warning: Warning2,
  whatsApp: Whatsapp,
};
