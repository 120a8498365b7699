import type { SecretType } from '@ebbkey/shared';
import { File, KeyRound, List, QrCode, UserKey, type LucideIcon } from 'lucide-react';

export const SECRET_TYPE_ICONS: Record<SecretType, LucideIcon> = {
  text: KeyRound,
  credentials: UserKey,
  file: File,
  qr: QrCode,
  structured: List,
};
