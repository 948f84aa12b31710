import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { exportApp } from './expo.mjs';
import { fingerprint } from './fingerprint.mjs';
import { announce, CommandFailed, root } from './run.mjs';
import { addServiceWorker } from './service-worker.mjs';

export const serverEntry = join(root, 'dist/server/main.js');

const COMMON_INPUTS = ['domain/src', 'package-lock.json', 'tsconfig.base.json', 'scripts/lib/build.mjs'];
// Native code, libraries that read their own files, and large ones that are loaded on first use.
const UNBUNDLED = [
  'better-sqlite3',
  'pdfkit',
  'fontkit',
  'nodemailer',
  'file-type',
  'read-excel-file',
  'i18n-iso-countries',
];
// Fastify loads them only where no other validator and serializer are given.
const UNUSED = ['@fastify/ajv-compiler', '@fastify/fast-json-stringify-compiler'];
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;
// Level 11 takes some fifty times as long, for files about a tenth smaller.
const BROTLI_LEVEL = 6;

/**
 * @param {string} name the output's folder under dist/
 * @param {string} inputs the fingerprint of all that it is made from
 * @param {(outputDir: string) => Promise<void>} make
 */
async function buildIfStale(name, inputs, make) {
  const outputDir = join(root, 'dist', name);
  const stamp = `${outputDir}.stamp`;
  if (existsSync(outputDir) && existsSync(stamp) && (await readFile(stamp, 'utf8')) === inputs) return;
  await rm(stamp, { force: true });
  await rm(outputDir, { recursive: true, force: true });
  await make(outputDir);
  await writeFile(stamp, inputs);
}

/** Bundles the server with its libraries: loading their files one by one takes most of a second. */
export function buildServer() {
  return buildIfStale('server', fingerprint([...COMMON_INPUTS, 'server/src', 'package.json']), async (outdir) => {
    announce('Building the server.');
    // Imported late, because this module is loaded before anything is installed.
    const esbuild = await import('esbuild');
    try {
      await esbuild.build({
        absWorkingDir: root,
        entryPoints: ['server/src/cli/main.ts', 'server/src/cli/server-thread.ts'],
        outdir,
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20.19',
        // V8 keeps the source in memory, where comments and indentation take 6 MB. Names stay, for stack traces.
        minifyWhitespace: true,
        lineLimit: 200,
        external: [...UNBUNDLED, ...UNUSED],
        // CommonJS libraries call it for Node's own modules.
        banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
      });
    } catch {
      throw new CommandFailed('The server did not build: see the errors above.');
    }
  });
}

/** @param {string} file */
async function writeCompressedCopies(file) {
  const content = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_LEVEL };
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

export function buildWeb() {
  const inputs = fingerprint([...COMMON_INPUTS, 'mobile', 'scripts/lib/service-worker.mjs'], process.env.API_URL);
  return buildIfStale('web', inputs, async (outputDir) => {
    announce('Building the web app. This takes about a minute the first time.');
    await exportApp(['web'], outputDir);
    await addServiceWorker(outputDir, inputs);
    const files = await readdir(outputDir, { recursive: true });
    await Promise.all(
      files.filter((file) => COMPRESSIBLE.test(file)).map((file) => writeCompressedCopies(join(outputDir, file))),
    );
  });
}

export async function buildAll() {
  await buildServer();
  await buildWeb();
}
