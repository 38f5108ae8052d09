import { hashText } from '../../src/rules/text';
import { encodeJpeg } from '../standIns/browserPickers';

const COLOR_SCHEMES = [
  ['#F2B48C', '#3E6B7E'],
  ['#4F3F8F', '#EE8C8C'],
  ['#C8DDB0', '#4A7350'],
  ['#BBD2EE', '#F4F4FA'],
  ['#F6D98A', '#C9704A'],
];

/** Draws a landscape that depends on `name`, and returns it as a JPEG. */
export function drawSamplePicture(
  name: string,
  size: number,
): Promise<Uint8Array> {
  const seed = hashText(name);
  const canvas = new OffscreenCanvas(size, size);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  const fillEllipse = (
    color: string,
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
  ): void => {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  };

  context.scale(size / 100, size / 100);
  const sky = context.createLinearGradient(0, 0, 0, 100);
  COLOR_SCHEMES[seed % COLOR_SCHEMES.length].forEach((color, index) =>
    sky.addColorStop(index, color),
  );
  context.fillStyle = sky;
  context.fillRect(0, 0, 100, 100);
  fillEllipse('#FFFFFFB0', 25 + ((seed * 17) % 55), 30, 9, 9);
  fillEllipse('#00000030', 85, 100, 70, 30);
  fillEllipse('#00000045', 15, 105, 75, 42);
  return encodeJpeg(canvas);
}
