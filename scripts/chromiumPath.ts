import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH` if it is set, otherwise the first Chromium executable on `PATH`. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    }
    return configuredPath;
  }

  const searchDirectories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    searchDirectories.map(directory => join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    const names = EXECUTABLE_NAMES.join(', ');
    throw new Error(
      `None of ${names} is on PATH. Install Chromium or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
