import { createSearchQuery } from '../../src/services/queries/searchQuery';
import {
  buildBackupData,
  buildFriend,
  buildFullBackupData,
  buildNote,
} from '../support/recordBuilders';
import { launchApp } from '../support/serviceHarness';

const NAMES = [
  'Éloïse',
  'Sæunn',
  'Łucja',
  'Søren',
  'İlkay',
  'Işıl',
  '林小雨',
  'Seán O’Brien',
  'Weiß',
  'Νίκος',
  'Йосип',
  'がく',
  'Anne-Marie',
  '100% Bo',
];

async function searchCircle(data, text, limit?) {
  const { runtime } = await launchApp({ data });
  return runtime.database.read(createSearchQuery(text, limit).read);
}

async function searchNames(text) {
  const friends = NAMES.map((name, index) =>
    buildFriend({ id: String(index), name }),
  );
  const { nameMatchIds } = await searchCircle(
    buildBackupData({ friends }),
    text,
  );
  return nameMatchIds.map(id => NAMES[id]);
}

describe('search', () => {
  it.each([
    ['eloise', 'Éloïse'],
    ['saeunn', 'Sæunn'],
    ['lucja', 'Łucja'],
    ['soren', 'Søren'],
    ['ilkay', 'İlkay'],
    ['IŞIL', 'Işıl'],
    ['小雨', '林小雨'],
    ['lu', 'Łucja'],
    ['so', 'Søren'],
    ["o'brien sean", 'Seán O’Brien'],
    ['obri', 'Seán O’Brien'],
    ['eiss', 'Weiß'],
    ['ΝΙΚΟΣ', 'Νίκος'],
    ['%', '100% Bo'],
  ])('finds %s in %s', async (text, expectedName) => {
    expect(await searchNames(text)).toEqual([expectedName]);
  });

  it.each([
    ['elosie', 'Éloïse'],
    ['sren', 'Søren'],
    ['lucija', 'Łucja'],
    ['ilkey', 'İlkay'],
    ['marei', 'Anne-Marie'],
  ])('corrects the typo %s to %s', async (text, expectedName) => {
    expect(await searchNames(text)).toEqual([expectedName]);
  });

  it.each(['ио', 'か', '_', '" OR 1=1 --', 'eloise soren', 'elisoe'])(
    'finds no name for %s',
    async text => {
      expect(await searchNames(text)).toEqual([]);
    },
  );

  it('ignores typos when a name matches exactly', async () => {
    const friends = [
      buildFriend({ id: 'mara', name: 'Mara' }),
      buildFriend({ id: 'sara', name: 'Sara' }),
    ];
    expect(
      (await searchCircle(buildBackupData({ friends }), 'mara')).nameMatchIds,
    ).toEqual(['mara']);
  });

  it('matches a nickname', async () => {
    expect(
      (await searchCircle(buildFullBackupData(), 'miri')).nameMatchIds,
    ).toEqual(['mirel']);
  });

  it.each(['hazel', 'mirel hazel'])(
    'matches %s through the dossier',
    async text => {
      expect(
        (await searchCircle(buildFullBackupData(), text)).dossierMatches,
      ).toEqual([{ friendId: 'mirel', key: 'Allergies', value: 'Hazelnuts' }]);
    },
  );

  it.each([
    ['june port', 'notes'],
    ['pottery', 'giftIdeas'],
    ['swim', 'photos'],
    ['umbrella', 'friends'],
    ['ramen', 'catchUps'],
    ['biscuit', 'specialDates'],
  ])('finds a mention of %s in %s', async (text, source) => {
    expect(
      (await searchCircle(buildFullBackupData(), text)).mentions,
    ).toMatchObject([{ source, friendId: 'mirel' }]);
  });

  it('reports that more mentions exist beyond the limit', async () => {
    const results = await searchCircle(
      buildBackupData({ notes: [buildNote(), buildNote(), buildNote()] }),
      'porto',
      2,
    );
    expect(results).toMatchObject({ mentions: [{}, {}], hasMore: true });
  });
});
