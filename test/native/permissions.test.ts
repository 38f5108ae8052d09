import notifee from '@notifee/react-native';
import { check, request } from 'react-native-permissions';

import { permissions } from '../../src/platform/phone/permissions';
import { setOperatingSystem } from './support/operatingSystem';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@notifee/react-native', () => ({ isChannelBlocked: jest.fn() }));

describe('permissions', () => {
  beforeEach(() => jest.clearAllMocks());

  it.each([
    ['granted', false],
    ['blocked', true],
  ])(
    'reports notifications as %s if isChannelBlocked is %s',
    async (expectedStatus, isBlocked) => {
      setOperatingSystem('android');
      jest.mocked(notifee.isChannelBlocked).mockResolvedValue(isBlocked);
      expect(await permissions.checkPermission('notifications')).toBe(
        expectedStatus,
      );
    },
  );

  it.each(['camera', 'photos'] as const)(
    'grants %s on Android without a system request',
    async name => {
      setOperatingSystem('android');
      expect(await permissions.requestPermission(name)).toBe('granted');
      expect(request).not.toHaveBeenCalled();
    },
  );

  it('reports a refused camera request on iOS', async () => {
    setOperatingSystem('ios');
    jest.mocked(request).mockResolvedValueOnce('blocked');
    expect(await permissions.requestPermission('camera')).toBe('blocked');
  });

  it('requests read-only access to contacts on Android', async () => {
    setOperatingSystem('android');
    await permissions.requestPermission('contacts');
    expect(request).toHaveBeenCalledWith('android.permission.READ_CONTACTS');
  });

  it('counts limited access to contacts on iOS as granted', async () => {
    setOperatingSystem('ios');
    jest.mocked(check).mockResolvedValueOnce('limited');
    expect(await permissions.checkPermission('contacts')).toBe('granted');
  });
});
