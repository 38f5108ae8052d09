import { isSQLCipher, open } from '@op-engineering/op-sqlite';

import { databaseDriver } from '../../src/platform/phone/databaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));

const HEX_KEY = 'a1'.repeat(32);
const OPTIONS = {
  directory: '/files/dearfolk',
  fileName: 'dearfolk.db',
  rawKey: `x'${HEX_KEY}'`,
  failOnCreate: true,
};

describe('databaseDriver', () => {
  beforeEach(() => {
    jest.mocked(open).mockReset();
    jest.mocked(isSQLCipher).mockReturnValue(true);
  });

  it('opens the file with the raw key unchanged', async () => {
    await databaseDriver.openConnection(OPTIONS);
    expect(open).toHaveBeenCalledWith({
      location: '/files/dearfolk',
      name: 'dearfolk.db',
      encryptionKey: `x'${HEX_KEY}'`,
      failOnCreate: true,
    });
  });

  it('refuses to open without SQLCipher', async () => {
    jest.mocked(isSQLCipher).mockReturnValue(false);
    await expect(databaseDriver.openConnection(OPTIONS)).rejects.toThrow(
      'without SQLCipher',
    );
    expect(open).not.toHaveBeenCalled();
  });

  it.each(['', HEX_KEY, "x'a1'", `"x'${HEX_KEY}'"`])(
    'refuses the malformed key %j',
    async rawKey => {
      await expect(
        databaseDriver.openConnection({ ...OPTIONS, rawKey }),
      ).rejects.toThrow('rawKey must have the form');
      expect(open).not.toHaveBeenCalled();
    },
  );
});
