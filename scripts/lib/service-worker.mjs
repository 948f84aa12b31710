import { readdir } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { root } from './run.mjs';

const FINGERPRINTED = /^\/(_expo|assets)\//;

/**
 * Adds the service worker to a web build, with the list of that build's files.
 * @param {string} webDir
 * @param {string} revision changes with the build. Only the page needs it: the other files' names hold a hash.
 */
export async function addServiceWorker(webDir, revision) {
  const files = (await readdir(webDir, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => `/${relative(webDir, join(entry.parentPath, entry.name)).replaceAll(sep, '/')}`)
    .filter((url) => FINGERPRINTED.test(url))
    .map((url) => ({ url, revision: null }));
  // Imported late, because this module is loaded before anything is installed.
  const esbuild = await import('esbuild');
  await esbuild.build({
    entryPoints: [join(root, 'mobile/service-worker/worker.ts')],
    outfile: join(webDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify([{ url: '/index.html', revision }, ...files]) },
  });
}
