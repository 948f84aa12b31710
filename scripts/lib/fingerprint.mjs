import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { root } from './run.mjs';

const NOT_BUILD_INPUT = /^(\..*|node_modules|dist|android|ios|__tests__|expo-env\.d\.ts)$|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * @param {string} path
 * @returns {string[]}
 */
function listFiles(path) {
  const absolute = join(root, path);
  if (NOT_BUILD_INPUT.test(basename(path)) || !existsSync(absolute)) return [];
  if (!statSync(absolute).isDirectory()) return [path];
  return readdirSync(absolute)
    .sort()
    .flatMap((name) => listFiles(join(path, name)));
}

/**
 * Hashes contents rather than times, which a checkout or a copy changes.
 * @param {string[]} paths files and folders, relative to the project's root
 * @param {string} [setting] anything else that the result depends on
 */
export function fingerprint(paths, setting = '') {
  const hash = createHash('sha256').update(setting);
  for (const file of paths.flatMap(listFiles)) hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  return hash.digest('hex').slice(0, 16);
}
