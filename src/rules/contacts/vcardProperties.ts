import ICAL from 'ical.js';

import { collapseWhitespace } from '../text';
import { decodeUtf8 } from '../utf8';

/** Stands for bytes that could not be decoded. A value that contains it is never imported. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export interface VcardProperty {
  /** Lower case, without group. Every vendor's anniversary is `anniversary`. */
  name: string;
  group: string;
  parameters: Record<string, string | string[] | undefined>;
  /** The semicolon-separated parts of a structured value, or the whole of any other value. */
  components: string[];
}

type JCardProperty = [
  string,
  VcardProperty['parameters'],
  string,
  ...(string | string[])[],
];

const TEXT = { defaultType: 'text' };
const STRUCTURED_TEXT = { defaultType: 'text', structuredValue: ';' };
// Dates stay raw: ical.js rewrites them for one vCard version, and exporters mix the versions.
const RAW = { defaultType: 'unknown' };

const IMPORTED_PROPERTIES = new Map<string, object>([
  ['fn', TEXT],
  ['n', STRUCTURED_TEXT],
  ['nickname', { ...TEXT, multiValue: ',' }],
  ['org', STRUCTURED_TEXT],
  ['tel', TEXT],
  ['email', TEXT],
  ['photo', RAW],
  ['bday', RAW],
  ['anniversary', RAW],
  ['deathdate', RAW],
  ['kind', TEXT],
  ['x-abdate', RAW],
  ['x-ablabel', TEXT],
  ['x-abshowas', TEXT],
  ['x-android-custom', STRUCTURED_TEXT],
]);
const DESIGN_SET = {
  ...ICAL.design.vcard3,
  property: Object.fromEntries(IMPORTED_PROPERTIES),
};

const NAME_PATTERN = /^(?:([\w-]+)\.)?([\w-]+)/;
const PARAMETERS_PATTERN = /^((?:"[^"]*"|[^":])*):/;
const VENDOR_PREFIX =
  /^x-(?:[\w-]+-)?(?=(?:anniversary|deathdate|kind|nickname)$)/;
const MAX_PARAMETERS_LENGTH = 2000;

function decodeBytes(binary: string, parameterText: string): string {
  const charset = parameterText.match(/CHARSET="?([\w-]+)/i)?.[1] ?? 'UTF-8';
  if (/^(ISO-8859-1|WINDOWS-1252)$/i.test(charset)) {
    // The two differ only in this range.
    return binary.replace(/[\x80-\x9F]/g, REPLACEMENT_CHARACTER);
  }
  // Bytes in another charset can be valid UTF-8 by chance, and would give the wrong letters.
  const isDecodable = /^UTF-?8$/i.test(charset) || /^[ -~]*$/.test(binary);
  return (isDecodable ? decodeUtf8(binary) : null) ?? REPLACEMENT_CHARACTER;
}

function decodeQuotedPrintable(value: string, parameterText: string): string {
  // Android encodes each component separately, so there an encoded semicolon is not a separator.
  const hasPlainSeparators = value.includes(';');
  return value.replace(/(?:=[0-9A-F]{2})+/gi, encodedRun => {
    const binary = unescape(encodedRun.replaceAll('=', '%'));
    const text = decodeBytes(binary, parameterText);
    return hasPlainSeparators ? text.replace(/;/g, '\\;') : text;
  });
}

/** Names vCard 2.1's bare parameters, and drops VALUE so that `DESIGN_SET` decides the type. */
function normalizeParameters(parameterText: string): string {
  return (parameterText.match(/(?:"[^"]*"|[^";])+/g) ?? [])
    .filter(parameter => !/^VALUE=|=$/i.test(parameter))
    .map(parameter =>
      parameter.includes('=') ? `;${parameter}` : `;TYPE=${parameter}`,
    )
    .join('');
}

function parseContent(
  name: string,
  content: string,
): Pick<VcardProperty, 'parameters' | 'components'> {
  const unreadableContent = {
    parameters: {},
    components: [REPLACEMENT_CHARACTER],
  };
  const parameterText = content
    .slice(0, MAX_PARAMETERS_LENGTH)
    .match(PARAMETERS_PATTERN)?.[1];
  if (parameterText === undefined) {
    return unreadableContent;
  }
  const rawValue = content.slice(parameterText.length + 1);
  const value = /QUOTED-PRINTABLE/i.test(parameterText)
    ? decodeQuotedPrintable(rawValue, parameterText)
    : rawValue;
  if (name !== 'photo' && /BASE64|ENCODING=B\b/i.test(parameterText)) {
    return unreadableContent;
  }
  try {
    const [, parameters, , firstValue]: JCardProperty = ICAL.parse.property(
      `${name}${normalizeParameters(parameterText)}:${value}`,
      DESIGN_SET,
    );
    const components = [firstValue].flat();
    return {
      parameters,
      components:
        name === 'photo' ? components : components.map(collapseWhitespace),
    };
  } catch {
    return unreadableContent;
  }
}

/** Parses one unfolded line. Returns null for a property that the app does not import. */
export function parseVcardLine(line: string): VcardProperty | null {
  const [prefix = '', group = '', rawName = ''] =
    line.match(NAME_PATTERN) ?? [];
  const name = rawName.toLowerCase().replace(VENDOR_PREFIX, '');
  if (!IMPORTED_PROPERTIES.has(name)) {
    return null;
  }
  return {
    name,
    group: group.toLowerCase(),
    ...parseContent(name, line.slice(prefix.length)),
  };
}
