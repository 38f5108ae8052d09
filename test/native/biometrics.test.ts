import { biometrics } from '../../src/platform/phone/biometrics';

const mockIsSensorAvailable = jest.fn();
const mockSimplePrompt = jest.fn();

jest.mock('react-native-biometrics', () =>
  jest.fn((options = {}) => ({
    isSensorAvailable: () => mockIsSensorAvailable(options),
    simplePrompt: () => mockSimplePrompt(options),
  })),
);

const formatIosError = (code: number) =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "Localized text"`;

describe('biometrics', () => {
  beforeEach(() => {
    mockIsSensorAvailable.mockReset().mockResolvedValue({ available: true });
    mockSimplePrompt.mockReset().mockRejectedValue(new Error('Prompt failed'));
  });

  it('does not count a passcode as enrolled biometrics', async () => {
    mockIsSensorAvailable.mockImplementation(async options => ({
      available: options.allowDeviceCredentials === true,
    }));
    expect(await biometrics.hasEnrolledBiometrics()).toBe(false);
  });

  it('prompts with the passcode as fallback', async () => {
    await biometrics.authenticate('Unlock');
    expect(mockSimplePrompt).toHaveBeenCalledWith({
      allowDeviceCredentials: true,
    });
  });

  it.each([
    [true, 'success'],
    [false, 'cancelled'],
  ])('maps success: %s to %s', async (success, expectedResult) => {
    mockSimplePrompt.mockResolvedValue({ success });
    expect(await biometrics.authenticate('Unlock')).toBe(expectedResult);
  });

  it.each(['BIOMETRIC_ERROR_NONE_ENROLLED', formatIosError(-5)])(
    'reports noPasscode for %s',
    async error => {
      mockIsSensorAvailable.mockResolvedValue({ available: false, error });
      expect(await biometrics.authenticate('Unlock')).toBe('noPasscode');
    },
  );

  it.each([
    'BIOMETRIC_ERROR_HW_UNAVAILABLE',
    'BIOMETRIC_ERROR_NO_HARDWARE',
    formatIosError(-8),
    formatIosError(-50),
    undefined,
  ])('reports failure for %s', async error => {
    mockIsSensorAvailable.mockResolvedValue({ available: false, error });
    expect(await biometrics.authenticate('Unlock')).toBe('failure');
  });

  it('reports failure if the availability check rejects', async () => {
    mockIsSensorAvailable.mockRejectedValue(new Error('Service unavailable'));
    expect(await biometrics.authenticate('Unlock')).toBe('failure');
  });
});
