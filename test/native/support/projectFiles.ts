import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export function getProjectPath(relativePath: string): string {
  return join(__dirname, '../../..', relativePath);
}

export function readProjectFile(relativePath: string): string {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

export function listDirectory(relativePath: string): string[] {
  return readdirSync(getProjectPath(relativePath)).sort();
}

export function listDirectoryRecursively(relativePath: string): string[] {
  return readdirSync(getProjectPath(relativePath), {
    recursive: true,
    encoding: 'utf8',
  });
}

export function hasProjectFile(relativePath: string): boolean {
  return existsSync(getProjectPath(relativePath));
}

/** Returns the first capture group of each match of `pattern`, which must have the `g` flag. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
