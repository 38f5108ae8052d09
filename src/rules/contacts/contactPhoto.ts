const JPEG_SIGNATURE = '\xFF\xD8';
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const JPEG_SCAN_MARKER = 0xda;
// APP1 holds EXIF and XMP, and APP13 holds IPTC. All three can carry a location.
const JPEG_METADATA_MARKERS = [0xe1, 0xed];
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
    if (!JPEG_METADATA_MARKERS.includes(marker)) {
      output += binary.slice(offset, endOffset);
    }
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
