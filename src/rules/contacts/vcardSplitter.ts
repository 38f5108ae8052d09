import { MAX_VCARD_COUNT } from '../../constants/limits';
import { AppError } from '../appError';
import { decodeUtf8 } from '../utf8';

// `\s` also matches the byte-order mark that starts each part of a concatenated file.
const CARD_START = /^\s*BEGIN:\s*VCARD\s*$/i;
const CARD_END = /^\s*END:\s*VCARD\s*$/i;
const QUOTED_PRINTABLE_HEADER = /^[^:]*QUOTED-PRINTABLE/i;
const BASE64_HEADER = /^[^:]*(BASE64|ENCODING=b)/i;

export interface RawCard {
  /** Unfolded content lines, without BEGIN and END. */
  lines: string[];
  hasEnd: boolean;
}

/** Joins folded lines and the two kinds of continuation that only vCard 2.1 has. */
function unfoldLines(binary: string): string {
  const parts: string[] = [];
  let isQuotedPrintable = false;
  let isBase64 = false;
  let previousLine = '';
  for (const line of binary.split(/\r*\n|\r/)) {
    const isIndented = line[0] === ' ' || line[0] === '\t';
    const isBoundary =
      line.length < 20 && (CARD_START.test(line) || CARD_END.test(line));
    if (
      !isBoundary &&
      isQuotedPrintable &&
      previousLine.trimEnd().endsWith('=')
    ) {
      parts[parts.length - 1] = parts[parts.length - 1].trimEnd().slice(0, -1);
      parts.push(line);
    } else if (!isBoundary && isIndented) {
      parts.push(line.slice(1));
    } else if (isBase64 && !line.includes(':')) {
      parts.push(line);
    } else {
      parts.push('\n', line);
      isQuotedPrintable = QUOTED_PRINTABLE_HEADER.test(line);
      isBase64 = BASE64_HEADER.test(line);
    }
    previousLine = line;
  }
  return parts.join('');
}

function decodeFile(binary: string): string {
  // Files joined end to end can lack a line break between cards.
  const separatedBinary = binary.replace(/^END:VCARD/gim, '$&\n');
  // Unfolding comes first because exporters fold in the middle of a multi-byte character.
  const text = binary.includes('B\0E\0G\0I\0N')
    ? null
    : decodeUtf8(unfoldLines(separatedBinary));
  if (text === null) {
    throw new AppError(
      'vcardUnreadable',
      'This file is not saved as UTF-8, so its names could come out wrong. Export it again as UTF-8.',
    );
  }
  return text;
}

/** Splits the bytes of a .vcf file, given as a binary string, into cards. */
export function splitVcardFile(binary: string): RawCard[] {
  const cardCount =
    binary.replace(/\0/g, '').match(/BEGIN: *VCARD/gi)?.length ?? 0;
  if (cardCount === 0) {
    throw new AppError(
      'vcardUnreadable',
      'This is not a vCard file. Choose a .vcf file exported from a contacts app.',
    );
  }
  if (cardCount > MAX_VCARD_COUNT) {
    throw new AppError(
      'limitExceeded',
      'This file has more than 10,000 cards. Export fewer contacts at a time.',
    );
  }

  const cards: RawCard[] = [];
  // More than one card is open only inside an AGENT property, whose card is not imported.
  let openCards: RawCard[] = [];
  let previousLine = '';
  for (const line of decodeFile(binary).split('\n')) {
    if (CARD_START.test(line)) {
      const card: RawCard = { lines: [], hasEnd: false };
      if (!/^AGENT:\s*$/i.test(previousLine)) {
        cards.push(card);
        openCards = [];
      }
      openCards.push(card);
    } else if (openCards.length > 0 && CARD_END.test(line)) {
      openCards[openCards.length - 1].hasEnd = true;
      openCards.pop();
    } else {
      openCards[openCards.length - 1]?.lines.push(line);
    }
    previousLine = line;
  }
  return cards;
}
