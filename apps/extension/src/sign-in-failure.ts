import { storage } from 'wxt/utils/storage';
import type { SignInFailure } from './messages';

/** The popup closes during sign-in, so a failure stays here until the next attempt. */
export const signInFailureItem = storage.defineItem<SignInFailure>('session:signInFailure');
