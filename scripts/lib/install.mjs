import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { announce, readJson, root, runNpm } from './run.mjs';

/** @typedef {{ version?: string, link?: boolean, optional?: boolean }} LockedPackage */

/** @param {[string, LockedPackage]} entry a package's folder and what the lockfile says of it */
function isSatisfied([folder, locked]) {
  const manifest = join(folder, 'package.json');
  if (!existsSync(join(root, manifest))) return locked.optional === true;
  return locked.link === true || /** @type {LockedPackage} */ (readJson(manifest)).version === locked.version;
}

/** An install that was interrupted while compiling leaves every manifest in place, but no SQLite. */
function hasSqliteAddon() {
  return existsSync(join(root, 'node_modules/better-sqlite3/build/Release/better_sqlite3.node'));
}

/** Installs the dependencies unless those on disk are the lockfile's. */
export async function ensureInstalled() {
  const { packages } = /** @type {{ packages: Record<string, LockedPackage> }} */ (readJson('package-lock.json'));
  const dependencies = Object.entries(packages).filter(([folder]) => folder.includes('node_modules/'));
  if (dependencies.every(isSatisfied) && hasSqliteAddon()) return;

  announce('Installing dependencies. This takes a minute, or about three where SQLite has to be compiled.');
  await runNpm(['ci', '--include=dev', '--no-audit', '--no-fund'], { env: { SKIP_PREPARE_BUILD: '1' } });
}
