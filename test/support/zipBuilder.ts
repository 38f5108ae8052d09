import { strToU8, zipSync } from 'fflate';

/** Builds a zip from entry paths and their contents: text, bytes, or an object to write as JSON. */
export function buildZip(
  contentsByPath: Record<string, string | object>,
): Uint8Array {
  const encodeContent = (content: string | object) =>
    content instanceof Uint8Array
      ? content
      : Uint8Array.from(
          strToU8(
            typeof content === 'string' ? content : JSON.stringify(content),
          ),
        );
  return zipSync(
    Object.fromEntries(
      Object.entries(contentsByPath).map(([path, content]) => [
        path,
        encodeContent(content),
      ]),
    ),
  );
}
