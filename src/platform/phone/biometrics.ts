import ReactNativeBiometrics from 'react-native-biometrics';

import type { Biometrics } from '../biometrics';

// With device credentials allowed, Android reports this only if there is no screen lock at all.
const ANDROID_NO_CREDENTIAL_ERROR = 'BIOMETRIC_ERROR_NONE_ENROLLED';
// The library passes on the NSError's description; -5 is LAErrorPasscodeNotSet.
const IOS_NO_PASSCODE_PATTERN =
  /^Error Domain=com\.apple\.LocalAuthentication Code=-5\b/;

const biometricsOnly = new ReactNativeBiometrics();
const biometricsOrPasscode = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

async function isPasscodeMissing(): Promise<boolean> {
  const { error = '' } = await biometricsOrPasscode.isSensorAvailable();
  return (
    error === ANDROID_NO_CREDENTIAL_ERROR || IOS_NO_PASSCODE_PATTERN.test(error)
  );
}

export const biometrics: Biometrics = {
  async hasEnrolledBiometrics() {
    const { available } = await biometricsOnly.isSensorAvailable();
    return available;
  },

  async authenticate(promptMessage) {
    try {
      if (await isPasscodeMissing()) {
        return 'noPasscode';
      }
      const { success } = await biometricsOrPasscode.simplePrompt({
        promptMessage,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // A lockout or a system cancellation rejects, on Android with only translated text.
      return 'failure';
    }
  },
};
