/** Import this before the Google Sign-In library, which reads its native constants when it loads. */
import { NativeModules } from 'react-native';

export const SIGN_IN_ERROR_CODES = { SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' };

export const nativeGoogleSignIn = {
  getConstants: () => SIGN_IN_ERROR_CODES,
  configure: jest.fn(),
  playServicesAvailable: jest.fn(),
  signIn: jest.fn(),
  signInSilently: jest.fn(),
  signOut: jest.fn(),
  getTokens: jest.fn(),
  clearCachedAccessToken: jest.fn(),
};

NativeModules.RNGoogleSignin = nativeGoogleSignIn;
