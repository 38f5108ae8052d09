import type {
  DateKind,
  DossierSection,
  GiftStatus,
  Relationship,
  Rhythm,
} from '../../src/types/records';

/** Times are relative to today, so that the sample always has something due and upcoming. */
export interface SamplePerson {
  name: string;
  nickname?: string;
  relationship?: Relationship;
  rhythm?: Rhythm;
  status?: 'paused' | 'remembered';
  daysSinceContact?: number;
  birthday?: [inDays: number, age?: number];
  originStory?: string;
  notes?: string[];
  captions?: string[];
  details?: [section: DossierSection, key: string, value: string][];
  gifts?: [
    title: string,
    status: GiftStatus,
    priceHint?: string,
    note?: string,
  ][];
  dates?: {
    kind: DateKind;
    inDays: number;
    yearCount?: number;
    label?: string;
    petName?: string;
  }[];
  nudges?: [title: string, inDays: number][];
}

export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    name: 'Mirel Oss',
    nickname: 'Miri',
    rhythm: 'monthly',
    daysSinceContact: 41,
    birthday: [72, 36],
    originStory:
      'Shared one umbrella in the queue for a gig that got cancelled.',
    notes: [
      'Moving to Porto in June. Nervous about telling her mum.',
      'Started pottery on Tuesdays. First bowl collapsed, second one is “nearly a bowl”.',
      'Lent her the blue tent',
      'Her brother is Pell, not Paul!',
      'Wants to learn to sail before she turns 40. Look up the weekend course at the lake.',
    ],
    captions: [
      'Last swim of summer',
      'Her birthday',
      'We got lost here',
      'Snow day',
    ],
    details: [
      ['orders', 'Coffee', 'Oat flat white, extra hot'],
      ['food', 'Allergies', 'Hazelnuts'],
      ['food', 'Snack', 'Salted liquorice'],
      ['sizes', 'Shoe', 'EU 39'],
      ['favourites', 'Flowers', 'Sweet peas'],
    ],
    gifts: [
      ['Pottery tool roll', 'idea', 'About €25', 'the canvas one'],
      ['Porto walking guide', 'idea', undefined, 'For the move'],
      ['Film for her camera', 'bought', '€14'],
      ['Wool socks', 'given', undefined, 'They were a hit'],
    ],
    nudges: [['Ask how the interview went', 1]],
  },
  {
    name: 'Ysolde Brandt',
    birthday: [0, 30],
    rhythm: 'quarterly',
    daysSinceContact: 20,
    gifts: [
      ['Star atlas', 'idea', '€30'],
      ['Fig candle', 'bought'],
    ],
  },
  {
    name: 'Fenn Lusk',
    relationship: 'partner',
    daysSinceContact: 1,
    birthday: [140, 34],
    originStory: 'Both reached for the last cinnamon bun.',
    details: [
      ['sizes', 'Ring', 'Size 58'],
      ['orders', 'Food order', 'Pad see ew, no egg'],
    ],
    dates: [
      { kind: 'gotcha', petName: 'Biscuit', inDays: 5, yearCount: 7 },
      { kind: 'anniversary', inDays: 96, yearCount: 8 },
    ],
  },
  {
    name: 'Tavi Kerr',
    rhythm: 'weekly',
    daysSinceContact: 7,
    birthday: [201],
    notes: ['Training for the half marathon in May. Knee is better.'],
  },
  {
    name: 'Ansel Vorn',
    rhythm: 'monthly',
    daysSinceContact: 3,
    birthday: [21],
    details: [['favourites', 'Book', 'Anything with a map in the front']],
  },
  {
    name: 'Éloïse Rook',
    relationship: 'family',
    rhythm: 'monthly',
    daysSinceContact: 17,
    birthday: [48, 41],
    dates: [
      {
        kind: 'family',
        label: "Little Noé's birthday",
        inDays: 63,
        yearCount: 6,
      },
    ],
  },
  {
    name: 'Odile Varga',
    rhythm: 'quarterly',
    daysSinceContact: 30,
    dates: [{ kind: 'anniversary', inDays: 13, yearCount: 10 }],
  },
  {
    name: 'Runa Dahl',
    rhythm: 'biweekly',
    daysSinceContact: 8,
    birthday: [115, 29],
    nudges: [['Ask how the exam went', 9]],
  },
  {
    name: 'Grandma Wren',
    relationship: 'family',
    rhythm: 'weekly',
    daysSinceContact: 2,
    birthday: [88, 87],
    notes: ['The secret in the apple cake is cardamom.'],
  },
  {
    name: 'Grandpa Ivo',
    relationship: 'family',
    status: 'remembered',
    birthday: [170, 91],
    captions: ['His allotment'],
    notes: ['“Measure twice, then have a biscuit.”'],
  },
  {
    name: 'Søren Holt',
    rhythm: 'quarterly',
    daysSinceContact: 55,
    birthday: [230, 38],
    originStory: 'Flatmates in the house with no heating.',
  },
  {
    name: 'Łucja Marek',
    rhythm: 'monthly',
    daysSinceContact: 12,
    birthday: [260, 33],
    details: [['food', 'Diet', 'Vegetarian']],
  },
  {
    name: 'Priya Raman',
    rhythm: 'biweekly',
    daysSinceContact: 4,
    birthday: [37, 35],
    dates: [
      { kind: 'petBirthday', petName: 'Mochi', inDays: 26, yearCount: 4 },
    ],
  },
  {
    name: 'Kwame Adjei',
    rhythm: 'monthly',
    daysSinceContact: 9,
    dates: [
      {
        kind: 'milestone',
        label: 'Opened the bakery',
        inDays: 54,
        yearCount: 3,
      },
    ],
  },
  {
    name: 'Mum',
    relationship: 'family',
    rhythm: 'weekly',
    daysSinceContact: 3,
    birthday: [155, 64],
    gifts: [['Dahlia tubers', 'idea']],
  },
  {
    name: 'Dad',
    relationship: 'family',
    rhythm: 'biweekly',
    daysSinceContact: 3,
    birthday: [310, 66],
  },
  {
    name: 'Noor Haddad',
    status: 'paused',
    rhythm: 'monthly',
    daysSinceContact: 90,
    notes: ['At the research station until August.'],
  },
  {
    name: 'Mateo Quiroga',
    rhythm: 'quarterly',
    daysSinceContact: 44,
    birthday: [190],
  },
  {
    name: 'Hana Sato',
    rhythm: 'monthly',
    daysSinceContact: 15,
    birthday: [280, 31],
    details: [['orders', 'Drink', 'Hojicha']],
  },
  {
    name: 'Callum Birch',
    relationship: 'other',
    originStory: 'Next door. Has our spare key.',
  },
  {
    name: 'Işıl Demir',
    rhythm: 'quarterly',
    daysSinceContact: 10,
    birthday: [330, 37],
  },
  {
    name: 'Jo Abernathy',
    rhythm: 'monthly',
    daysSinceContact: 6,
    birthday: [101],
  },
  {
    name: 'Bram Teller',
    relationship: 'other',
    rhythm: 'quarterly',
    daysSinceContact: 61,
    originStory: 'My first manager, and still the kindest.',
  },
  {
    name: 'Wilhelmina Achterberg',
    nickname: 'Billie',
    birthday: [245, 45],
    daysSinceContact: 120,
  },
  {
    name: 'Zeb Okafor',
    relationship: 'family',
    rhythm: 'monthly',
    daysSinceContact: 19,
    birthday: [350, 22],
  },
];
