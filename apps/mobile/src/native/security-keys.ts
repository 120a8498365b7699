import { Passkey, type PasskeyCreateRequest } from 'react-native-passkey';
import { buildSettings } from '../config';
import type { SecurityKeyService } from '../services';
import { catchCancellation } from './cancellation';

export const securityKeyService: SecurityKeyService = {
  supportsInstance: (instanceUrl) => instanceUrl === buildSettings.defaultInstanceUrl,

  async createCredential(options) {
    const request = options as unknown as PasskeyCreateRequest;
    const credential = await catchCancellation('passkey', Passkey.create(request));
    return credential && { ...credential };
  },
};
