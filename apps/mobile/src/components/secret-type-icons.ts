import type { SecretType } from '@ebbkey/shared';
import File from 'lucide-react-native/icons/file';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserKey from 'lucide-react-native/icons/user-key';
import type { IconComponent } from './Icon';

export const SECRET_TYPE_ICONS: Record<SecretType, IconComponent> = {
  text: KeyRound,
  credentials: UserKey,
  file: File,
  qr: QrCode,
  structured: List,
};
