import { storage } from 'wxt/utils/storage';
import type { SignInFailure } from './messages';

/** The popup closes during sign-in, so the next popup reads the failure from here. */
export const signInFailureItem = storage.defineItem<SignInFailure>('session:signInFailure');
