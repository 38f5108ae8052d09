import { Platform } from 'react-native';

import { fileSystem } from '../../src/platform/phone/fileSystem';

const mockBytes = Buffer.alloc(7_000_001, 'dearfolk');

jest.mock('react-native-fs', () => ({
  stat: async () => ({ size: mockBytes.length }),
  read: async (_path, length, position) =>
    mockBytes.subarray(position, position + length).toString('base64'),
}));

describe('fileSystem', () => {
  it('joins the chunks of a large file into valid base64 on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    expect(await fileSystem.readBase64('/cache/import.vcf')).toBe(
      mockBytes.toString('base64'),
    );
  });
});
