import type { FileSystem } from '../../platform/fileSystem';
import { encodeUtf8 } from '../../rules/utf8';

export async function deleteIfPresent(
  files: FileSystem,
  path: string,
): Promise<void> {
  if (await files.pathExists(path)) {
    await files.deletePath(path);
  }
}

/** Runs a clean-up step whose failure must not fail the operation. The sweep at start repeats it. */
export async function attemptCleanup(
  cleanup: () => Promise<unknown>,
): Promise<void> {
  await cleanup().catch(() => undefined);
}

// Files pass as base64 because the file library's own UTF-8 mode is about 30 times slower.

export async function readBinaryString(
  files: FileSystem,
  path: string,
): Promise<string> {
  return atob(await files.readBase64(path));
}

export function appendText(
  files: FileSystem,
  path: string,
  text: string,
): Promise<void> {
  return files.appendBase64(path, btoa(encodeUtf8(text)));
}
