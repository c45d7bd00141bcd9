import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function writeText(filePath: string, text: string): void {
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, text);
}

/** Returns the paths, at any depth under `directories`, that match `pathPattern`. */
export function listFiles(directories: string[], pathPattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(directory, {recursive: true, encoding: 'utf8'}).map(relativePath =>
        path.join(directory, relativePath),
      ),
    )
    .filter(filePath => pathPattern.test(filePath));
}

/** Returns each match of the global `pattern` in `text`, as its capture groups joined by "/". */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));
}
