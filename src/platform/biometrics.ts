/** `noPasscode` means that the device has no credential, so no prompt can succeed. */
export type AuthenticationResult =
  | 'success'
  | 'failure'
  | 'cancelled'
  | 'noPasscode';

export interface Biometrics {
  /** True if a face or fingerprint is enrolled. A passcode alone does not count. */
  hasEnrolledBiometrics(): Promise<boolean>;
  /** Shows the system prompt, with the device passcode as fallback. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
