import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readText = path => readFileSync(path, 'utf8');

export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => join(directory, path));
}

export const listCaptures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);
