import { AppError } from '../../src/rules/appError';
import { readVcardFile } from '../../src/rules/contacts/vcardReader';
import { friendFieldsSchema } from '../../src/rules/schemas/records';
import { SeededRandom } from '../support/seededRandom';
import { buildVcard, PNG_BASE64 } from '../support/vcardBuilder';

const toBinary = (text, encoding = 'utf8') =>
  Buffer.from(text, encoding).toString('latin1');
const readText = text => readVcardFile(toBinary(text));
const readCandidate = (lines, version?) =>
  readText(buildVcard(lines, version)).candidates[0];

const FULL_CARD = buildVcard([
  'N:Rook;Éloïse;;;',
  'FN:Éloïse Rook',
  'NICKNAME:Lou',
  'BDAY:1990-04-17',
  'TEL;TYPE=CELL:+44 7700 900123',
  'item1.X-ABDATE:2015-06-20',
  'item1.X-ABLabel:_$!<Anniversary>!$_',
  `PHOTO;ENCODING=b;TYPE=PNG:${PNG_BASE64}`,
]);

describe('vCard reader', () => {
  it.each([
    ['BDAY:--0417', null],
    ['BDAY:--04-17', null],
    ['BDAY:19880417', 1988],
    ['BDAY:1970-04-17', 1970],
    ['BDAY:1604-04-17', null],
    ['BDAY:0000-04-17', null],
    ['BDAY;X-APPLE-OMIT-YEAR=2021:20210417', null],
    ['BDAY;VALUE=date-time:1988-04-17T23:30:00-08:00', 1988],
    ['bday;value=DATE:19880417T000000Z', 1988],
    [
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;--04-17;3;;',
      null,
    ],
  ])('reads %s as 17 April with year %s', (line, year) => {
    expect(readCandidate(['FN:Ada', line]).birthday).toEqual({
      month: 4,
      day: 17,
      year,
    });
  });

  it.each([
    [['ANNIVERSARY:20150620']],
    [['X-MS-ANNIVERSARY:20150620']],
    [['X-KADDRESSBOOK-X-Anniversary:2015-06-20']],
    [
      [
        'item2.X-ABDATE;type=pref:2015-06-20',
        'item2.X-ABLabel:_$!<Anniversary>!$_',
      ],
    ],
    [['X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;2015-06-20;1;;']],
  ])('reads an anniversary from %j', lines => {
    expect(readCandidate(['FN:Ada', ...lines]).dates).toMatchObject([
      { kind: 'anniversary', month: 6, day: 20, year: 2015 },
    ]);
  });

  it('keeps the label of a custom date', () => {
    expect(
      readCandidate([
        'FN:Ada',
        'item1.X-ABDATE:--09-12',
        'item1.X-ABLabel:Name day',
      ]).dates,
    ).toEqual([
      { kind: 'milestone', label: 'Name day', month: 9, day: 12, year: null },
    ]);
  });

  it.each([
    [
      'quoted-printable with a soft break',
      ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C5=81ucja =C3=', '=98st'],
      'Łucja Øst',
    ],
    [
      'spaces after a soft break',
      ['FN;QUOTED-PRINTABLE:Ren=C3=  ', '=A9e'],
      'Renée',
    ],
    ['a bare encoding parameter', ['FN;QUOTED-PRINTABLE:Ren=C3=A9e'], 'Renée'],
    [
      'declared Latin-1',
      ['FN;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Ren=E9e'],
      'Renée',
    ],
    ['an empty FN', ['FN:', 'N:Cole;Ada;Brin;Dr.;'], 'Dr. Ada Brin Cole'],
    ['an escaped comma', ['FN:Cole\\, Ada'], 'Cole, Ada'],
    ['a folded line', ['FN:Ada Br', ' in Cole'], 'Ada Brin Cole'],
    ['a colon inside a parameter', ['FN;X-NOTE="a:b;c":Ada'], 'Ada'],
    [
      'a nested agent card',
      ['AGENT:', 'BEGIN:VCARD', 'FN:Agent', 'END:VCARD', 'FN:Ada'],
      'Ada',
    ],
  ])('reads a name with %s', (_title, lines, expectedName) => {
    expect(readCandidate(lines, '2.1').name).toBe(expectedName);
  });

  it('reads a line folded inside a multi-byte character', () => {
    expect(
      readVcardFile(buildVcard(['FN:Ren\xC3', ' \xA9e'])).candidates[0].name,
    ).toBe('Renée');
  });

  it('reads an Android nickname', () => {
    expect(
      readCandidate([
        'FN:Ada',
        'X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Addy;1;;',
      ]).nickname,
    ).toBe('Addy');
  });

  it('ranks a mobile number first and a fax last', () => {
    expect(
      readCandidate([
        'FN:Ada',
        'TEL;FAX:1',
        'TEL;:2',
        'TEL;VALUE=uri;TYPE="voice,cell":tel:3',
      ]).phones,
    ).toEqual(['3', '2', '1']);
  });

  it('reads a photo from a data URI', () => {
    expect(
      readCandidate(
        ['FN:Ada', `PHOTO:data:image/png;base64,${PNG_BASE64}`],
        '4.0',
      ).photo.base64,
    ).toBe(PNG_BASE64);
  });

  it.each([
    ['PHOTO;VALUE=uri:https://example.org/ada.jpg', 'photoLink'],
    ['BDAY:1990-04-31', 'unreadableDate'],
    ['BDAY:04/05/1990', 'unreadableDate'],
    [`NICKNAME:${'a'.repeat(81)}`, 'unreadableDetail'],
  ])('keeps the person and reports %s', (line, expectedReason) => {
    expect(readCandidate(['FN:Ada', line])).toMatchObject({
      name: 'Ada',
      omissions: [expectedReason],
    });
  });

  it.each([
    [['EMAIL:a@example.org'], 'unnamed'],
    [['FN:\u200B'], 'unnamed'],
    [['FN;CHARSET=GB2312;QUOTED-PRINTABLE:=D2=B6=C7=BF'], 'unreadableName'],
    [['FN;CHARSET=ISO-2022-JP:\x1B$B;3ED\x1B(B'], 'unreadableName'],
    [['FN:Book club', 'KIND:group'], 'notAPerson'],
    [['FN:Book club', 'X-ADDRESSBOOKSERVER-KIND:group'], 'notAPerson'],
    [['FN:Acme', 'N:Acme;;;;', 'X-ABShowAs:COMPANY'], 'notAPerson'],
    [['FN:Acme', 'N:;;;;', 'ORG:Acme;'], 'notAPerson'],
    [['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Ren=E9e'], 'unreadableName'],
    [[`FN:${'a'.repeat(81)}`], 'nameTooLong'],
  ])('omits the card %j and reads the next', (lines, expectedReason) => {
    expect(readText(buildVcard(lines) + FULL_CARD)).toMatchObject({
      candidates: [{ name: 'Éloïse Rook' }],
      omissions: [expectedReason],
    });
  });

  it('reads a card that has a very long line without a colon', () => {
    expect(
      readCandidate(['FN:Ada', `PHOTO;BASE64${'A'.repeat(12_000_000)}`]).name,
    ).toBe('Ada');
  });

  it('prefers the address with PREF=1', () => {
    expect(
      readCandidate([
        'FN:Ada',
        'EMAIL;PREF=2:b@example.org',
        'EMAIL;PREF=1:a@example.org',
      ]).emails[0],
    ).toBe('a@example.org');
  });

  it('omits a truncated card', () => {
    expect(readText(`${FULL_CARD}BEGIN:VCARD\r\nFN:Mir`).omissions).toEqual([
      'incompleteCard',
    ]);
  });

  it.each([
    ['a byte-order mark', `\uFEFF${FULL_CARD}`],
    ['LF line ends', FULL_CARD.replaceAll('\r', '')],
    ['CR line ends', FULL_CARD.replaceAll('\n', '')],
    ['blank lines', FULL_CARD.replaceAll('\r\n', '\r\n\r\n')],
    ['no final line end', FULL_CARD.trim()],
    ['a second copy appended', `\uFEFF${FULL_CARD.trim()}`.repeat(2)],
  ])('reads a file with %s like a clean one', (_title, text) => {
    expect(readText(text)).toEqual(readText(FULL_CARD));
  });

  it('merges duplicates and keeps a namesake with another birthday apart', () => {
    const cards = [
      ['Ansel Vorn', '1990-03-22'],
      ['Ansel Vorn', '1990-03-22'],
      ['Vorn Ansel', '1990-03-22'],
      ['Ansel Vorn', '1961-08-02'],
    ];
    const { candidates } = readText(
      cards
        .map(([name, birthday]) =>
          buildVcard([`FN:${name}`, `BDAY:${birthday}`]),
        )
        .join(''),
    );
    expect(candidates.map(({ birthday }) => birthday.year)).toEqual([
      1990, 1961,
    ]);
  });

  it.each([
    ['a CSV file', 'name,phone\nAda,1', /not a vCard/],
    ['Latin-1', toBinary(FULL_CARD, 'latin1'), /not saved as UTF-8/],
    ['UTF-16', toBinary(`\uFEFF${FULL_CARD}`, 'utf16le'), /not saved as UTF-8/],
    [
      '10,001 cards',
      buildVcard(['FN:Ada']).repeat(10_001),
      /more than 10,000 cards/,
    ],
  ])('refuses %s', (_title, binary, expectedMessage) => {
    expect(() => readVcardFile(binary)).toThrow(expectedMessage);
  });

  it('gives valid names or a refusal for 2,000 mutated files', () => {
    const random = new SeededRandom(6);
    const fragments = [
      '',
      ';',
      ':',
      '=',
      '"',
      '\\',
      '\r\n',
      '\r\n ',
      '\0',
      '\xC3',
      ';QUOTED-PRINTABLE:=C3=',
      '\r\nBEGIN:VCARD\r\n',
      '\r\nEND:VCARD\r\n',
    ];
    const getOutcome = binary => {
      try {
        return readVcardFile(binary).candidates.every(
          ({ name }) => friendFieldsSchema.shape.name.safeParse(name).success,
        )
          ? 'read'
          : 'invalid';
      } catch (error) {
        return error instanceof AppError ? 'refused' : error;
      }
    };

    const outcomes = new Set();
    for (let fileIndex = 0; fileIndex < 2000; fileIndex += 1) {
      let binary = toBinary(FULL_CARD);
      for (let editIndex = 0; editIndex < 3; editIndex += 1) {
        const offset = random.getInteger(0, binary.length);
        binary =
          binary.slice(0, offset) +
          random.pickItem(fragments) +
          binary.slice(offset + random.getInteger(0, 6));
      }
      outcomes.add(getOutcome(binary));
    }
    expect(outcomes).toEqual(new Set(['read', 'refused']));
  });
});
