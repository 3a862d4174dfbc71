/** The icons that several screens share and that turn round with the language. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import { mirrored } from './Mirror';

export const ArrowBack = mirrored(ArrowLeft);
export const ChevronBack = mirrored(ChevronLeft);
export const ChevronForward = mirrored(ChevronRight);
export const Exit = mirrored(LogOut);
