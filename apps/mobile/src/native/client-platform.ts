import type { Bytes, ClientPlatform, UploadPart } from '@ebbkey/client';
import type { WebCrypto } from '@ebbkey/crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getRandomValues, subtle } from 'react-native-quick-crypto';
import { buildSettings } from '../config';
import { subscribeToConnectivity } from './connectivity';
import { secureStore } from './secure-store';
import { writeTemporaryFile } from './temporary-files';

const UPLOAD_FILE_NAME = 'ciphertext';

export const clientPlatform: ClientPlatform = {
  defaultInstanceUrl: buildSettings.defaultInstanceUrl,
  deviceName: getDeviceName(),
  // quick-crypto declares its own CryptoKey class where the DOM types declare an interface.
  webCrypto: { getRandomValues, subtle: subtle as unknown as WebCrypto['subtle'] },
  secureStore,
  // Unlike a database from createAsyncStorage, the default one is excluded from iCloud backups.
  cacheStore: AsyncStorage,
  createUploadPart,
  createWebSocket: (url) => new WebSocket(url),
  subscribeToConnectivity,
};

/** Returns the model, never the name that the user gave the device. */
function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

/** React Native encodes a binary body byte by byte in JavaScript, but uploads a file natively. */
async function createUploadPart(ciphertextBody: Bytes): Promise<UploadPart> {
  const { uri, dispose } = await writeTemporaryFile(UPLOAD_FILE_NAME, ciphertextBody);
  return { value: { uri, name: UPLOAD_FILE_NAME, type: 'application/octet-stream' }, dispose };
}
