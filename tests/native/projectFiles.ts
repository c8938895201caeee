import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getProjectPath(...segments: string[]) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(...segments: string[]) {
  return readFileSync(getProjectPath(...segments), 'utf8');
}

/** Returns the first capture group of every match of pattern in a project file. */
export function findInProjectFile(filePath: string, pattern: RegExp) {
  return Array.from(readProjectFile(filePath).matchAll(pattern), match => match[1]);
}
