// A secret's life cycle, restated from docs/protocol.md without any of the server's code.
import type { AccessResult, LockReason, SecretState } from '@ebbkey/shared';
import { HOUR_MS } from '../durations';

export interface SecretModel {
  maxOpens: number;
  expiresAtMs: number;
  hasPin: boolean;
  openCount: number;
  failedPinCount: number;
  lockReason: LockReason | null;
  isDeleted: boolean;
  hasCiphertext: boolean;
  log: { atMs: number; ip: string; result: AccessResult }[];
}

export function createModel(
  settings: Pick<SecretModel, 'maxOpens' | 'expiresAtMs' | 'hasPin'>,
): SecretModel {
  return {
    ...settings,
    openCount: 0,
    failedPinCount: 0,
    lockReason: null,
    isDeleted: false,
    hasCiphertext: true,
    log: [],
  };
}

export function getModelState(model: SecretModel, nowMs: number): SecretState {
  if (model.openCount === model.maxOpens) return 'exhausted';
  if (nowMs >= model.expiresAtMs) return 'expired';
  return model.lockReason === null ? 'active' : 'locked';
}

// Each function below applies one request to the model and returns the expected HTTP status.

export function applyOpen(
  model: SecretModel,
  nowMs: number,
  ip: string,
  isPinCorrect: boolean,
): number {
  function countRecentEvents(...results: AccessResult[]): number {
    return model.log.filter(
      (event) => event.ip === ip && event.atMs > nowMs - HOUR_MS && results.includes(event.result),
    ).length;
  }
  function addEvent(result: AccessResult): void {
    model.log.push({ atMs: nowMs, ip, result });
  }

  if (model.isDeleted) return 410;
  const state = getModelState(model, nowMs);
  if (state !== 'active') {
    if (countRecentEvents('denied_state') < 10) addEvent('denied_state');
    return state === 'locked' ? 403 : 410;
  }
  if (countRecentEvents('opened', 'denied_pin') >= 10) {
    if (countRecentEvents('denied_rate') < 10) addEvent('denied_rate');
    return 403;
  }
  if (model.hasPin && !isPinCorrect) {
    addEvent('denied_pin');
    model.failedPinCount += 1;
    if (model.failedPinCount === 5) model.lockReason = 'pin_attempts';
    return 403;
  }
  addEvent('opened');
  model.openCount += 1;
  model.hasCiphertext = model.openCount < model.maxOpens;
  return 200;
}

export function applyStateChange(
  model: SecretModel,
  nowMs: number,
  requestedState: 'active' | 'locked',
): number {
  if (model.isDeleted) return 404;
  const state = getModelState(model, nowMs);
  if (state === 'exhausted' || state === 'expired') return 409;
  if (state === 'active' && requestedState === 'locked') model.lockReason = 'owner';
  if (state === 'locked' && requestedState === 'active') {
    model.lockReason = null;
    model.failedPinCount = 0;
  }
  return 200;
}

export function applyDeletion(model: SecretModel): number {
  if (model.isDeleted) return 404;
  model.isDeleted = true;
  model.hasCiphertext = false;
  return 204;
}
