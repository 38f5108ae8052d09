const JPEG_SIGNATURE = '\xFF\xD8';
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const JPEG_SCAN_MARKER = 0xda;
// APP1 holds EXIF and XMP, and APP13 holds IPTC. All three can carry a location.
const JPEG_METADATA_MARKERS = [0xe1, 0xed];
// An EXIF entry up to its value byte: tag 0x0112, type SHORT, count 1.
const ORIENTATION_ENTRY = {
  bigEndian: '\x01\x12\0\x03\0\0\0\x01\0',
  littleEndian: '\x12\x01\x03\0\x01\0\0\0',
};
const SINGLE_ENTRY_EXIF_HEADER =
  '\xFF\xE1\0\x22Exif\0\0MM\0\x2A\0\0\0\x08\0\x01';
const JPEG_END = '\xFF\xD9';
const PNG_SIGNATURE = '\x89PNG\r\n\x1A\n';
const PNG_METADATA_CHUNKS = ['eXIf', 'tEXt', 'zTXt', 'iTXt'];

export interface ContactPhoto {
  /** The image bytes without metadata, as a binary string. */
  binary: string;
  extension: 'jpg' | 'png';
  longEdge: number;
}

function readBigEndian(
  binary: string,
  offset: number,
  byteCount: number,
): number {
  let value = 0;
  for (let index = 0; index < byteCount; index += 1) {
    value = value * 256 + binary.charCodeAt(offset + index);
  }
  return value;
}

/** Returns an EXIF segment with only the orientation of `segment`, or nothing if it has none. */
function extractOrientationSegment(segment: string): string {
  const isLittleEndian = segment.startsWith('Exif\0\0II', 4);
  const entryStart = isLittleEndian
    ? ORIENTATION_ENTRY.littleEndian
    : ORIENTATION_ENTRY.bigEndian;
  const entryIndex = segment.indexOf(entryStart);
  if (entryIndex < 0) {
    return '';
  }
  const orientation = segment[entryIndex + entryStart.length];
  return `${SINGLE_ENTRY_EXIF_HEADER}${ORIENTATION_ENTRY.bigEndian}${orientation}\0\0\0\0\0\0`;
}

function parseJpeg(binary: string): ContactPhoto | null {
  let output = JPEG_SIGNATURE;
  let longEdge = 0;
  let offset = JPEG_SIGNATURE.length;
  while (binary[offset] === '\xFF') {
    const marker = binary.charCodeAt(offset + 1);
    if (marker === JPEG_SCAN_MARKER) {
      const isComplete = longEdge > 0 && binary.includes(JPEG_END, offset);
      return isComplete
        ? { binary: output + binary.slice(offset), extension: 'jpg', longEdge }
        : null;
    }
    const endOffset = offset + 2 + readBigEndian(binary, offset + 2, 2);
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      longEdge = Math.max(
        readBigEndian(binary, offset + 5, 2),
        readBigEndian(binary, offset + 7, 2),
      );
    }
    const segment = binary.slice(offset, endOffset);
    output += JPEG_METADATA_MARKERS.includes(marker)
      ? extractOrientationSegment(segment)
      : segment;
    offset = endOffset;
  }
  return null;
}

function parsePng(binary: string): ContactPhoto | null {
  const longEdge = Math.max(
    readBigEndian(binary, 16, 4),
    readBigEndian(binary, 20, 4),
  );
  let output = PNG_SIGNATURE;
  let offset = PNG_SIGNATURE.length;
  while (offset < binary.length) {
    // A chunk is its data plus a length, a type and a checksum of 4 bytes each.
    const endOffset = offset + 12 + readBigEndian(binary, offset, 4);
    const chunkType = binary.slice(offset + 4, offset + 8);
    if (!PNG_METADATA_CHUNKS.includes(chunkType)) {
      output += binary.slice(offset, endOffset);
    }
    if (chunkType === 'IEND') {
      return { binary: output, extension: 'png', longEdge };
    }
    offset = endOffset;
  }
  return null;
}

/** Contact photos bypass the picker's re-encoding. Returns null unless it is a whole JPEG or PNG. */
export function parseContactPhoto(binary: string): ContactPhoto | null {
  if (binary.startsWith(JPEG_SIGNATURE)) {
    return parseJpeg(binary);
  }
  return binary.startsWith(PNG_SIGNATURE) ? parsePng(binary) : null;
}
