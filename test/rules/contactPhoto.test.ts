import { parseContactPhoto } from '../../src/rules/contacts/contactPhoto';
import { PNG_BASE64 } from '../support/vcardBuilder';

const JPEG_START = '\xFF\xD8';
const EXIF_SEGMENT = '\xFF\xE1\x00\x0BExif\0\0GPS';
const FRAME_400_BY_300 = '\xFF\xC0\x00\x08\x08\x01\x2C\x01\x90\x00';
const SCAN_AND_END = '\xFF\xDA\x00\x02data\xFF\xD9';

describe('contact photos', () => {
  it('removes the EXIF segment of a JPEG', () => {
    expect(
      parseContactPhoto(
        JPEG_START + EXIF_SEGMENT + FRAME_400_BY_300 + SCAN_AND_END,
      ),
    ).toEqual({
      binary: JPEG_START + FRAME_400_BY_300 + SCAN_AND_END,
      extension: 'jpg',
      longEdge: 400,
    });
  });

  it('keeps the orientation of a JPEG', () => {
    const exifSegment =
      '\xFF\xE1\0\x21Exif\0\0II\x2A\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0\x06\0\0\0GPS';
    const expectedSegment =
      '\xFF\xE1\0\x22Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0';
    const imageData = FRAME_400_BY_300 + SCAN_AND_END;
    expect(parseContactPhoto(JPEG_START + exifSegment + imageData).binary).toBe(
      JPEG_START + expectedSegment + imageData,
    );
  });

  it('keeps a PNG without metadata unchanged', () => {
    expect(parseContactPhoto(atob(PNG_BASE64))).toEqual({
      binary: atob(PNG_BASE64),
      extension: 'png',
      longEdge: 1,
    });
  });

  it.each([
    [
      'a truncated JPEG',
      JPEG_START + FRAME_400_BY_300 + SCAN_AND_END.slice(0, -2),
    ],
    ['a truncated PNG', atob(PNG_BASE64).slice(0, 40)],
    ['text', 'hello'],
  ])('rejects %s', (_title, binary) => {
    expect(parseContactPhoto(binary)).toBeNull();
  });
});
