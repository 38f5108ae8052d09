import { markCaughtUp } from '../../src/services/catchUps';
import { saveNote } from '../../src/services/notes';
import { circleQuery } from '../../src/services/queries/circleQueries';
import { buildBackupData, buildFriend } from '../support/recordBuilders';
import { launchApp, saveFriendForm } from '../support/serviceHarness';

describe('live queries', () => {
  let runtime;

  async function watchQuery(query) {
    const liveQuery = runtime.liveQueries.getLiveQuery(query);
    liveQuery.subscribe(() => undefined);
    const readResult = async () => {
      await runtime.database.waitUntilIdle();
      return liveQuery.getResult();
    };
    return { initialResult: await readResult(), readResult };
  }

  beforeEach(async () => {
    ({ runtime } = await launchApp({
      data: buildBackupData({
        friends: [buildFriend(), buildFriend({ id: 'fenn', name: 'Fenn' })],
      }),
    }));
  });

  it('does not read the circle again when a note is saved', async () => {
    const { initialResult, readResult } = await watchQuery(circleQuery);
    await saveNote(
      runtime,
      { id: 'note', friendId: 'mirel' },
      { body: 'Hello', color: 'mint' },
    );
    expect(await readResult()).toBe(initialResult);
  });

  it('replaces only the row of the friend who changed', async () => {
    const { initialResult, readResult } = await watchQuery(circleQuery);
    await markCaughtUp(runtime, 'mirel');
    const [fenn, mirel] = await readResult();
    expect(fenn).toBe(initialResult[0]);
    expect(mirel.lastContactAt).toBe('2027-03-01');
  });

  it('sorts again after a rename', async () => {
    const { readResult } = await watchQuery(circleQuery);
    await saveFriendForm(runtime, { name: 'Ada' });
    expect((await readResult()).map(({ name }) => name)).toEqual([
      'Ada',
      'Fenn',
    ]);
  });

  it('reports a failed read', async () => {
    await watchQuery({
      key: 'broken',
      tables: [],
      read: reader => reader.select('SELECT * FROM missing'),
    });
    expect(runtime.liveQueries.failedKeys.getValue()).toEqual(['broken']);
  });
});
