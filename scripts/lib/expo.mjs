import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fingerprint } from './fingerprint.mjs';
import { root, runTool } from './run.mjs';

/**
 * Runs Expo's command line in mobile/, without telemetry or an account.
 * @param {string[]} args
 * @param {Record<string, string>} [settings]
 */
export function runExpo(args, settings = {}) {
  // Metro's cache holds the app's configuration inlined, yet is not keyed by it: each one gets a cache of its own.
  const configuration = fingerprint(
    ['mobile/app.config.ts', 'mobile/app.json', 'mobile/babel.config.js'],
    settings.API_URL ?? process.env.API_URL,
  );
  const cache = join(tmpdir(), `fruit-wholesale-metro-${configuration}`);
  mkdirSync(cache, { recursive: true });
  return runTool('expo', args, {
    cwd: join(root, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: cache, TEMP: cache, ...settings },
  });
}

/**
 * @param {string[]} platforms
 * @param {string} outputDir
 * @param {string[]} [extraArgs]
 */
export function exportApp(platforms, outputDir, extraArgs = []) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  return runExpo(['export', ...targets, '--output-dir', outputDir, ...extraArgs], { CI: '1' });
}
