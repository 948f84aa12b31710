import { join } from 'node:path';
import { root, runTool } from './run.mjs';

/**
 * Runs Expo's command line in mobile/, without telemetry or an account.
 * @param {string[]} args
 * @param {Record<string, string>} [settings]
 */
export function runExpo(args, settings = {}) {
  return runTool('expo', args, {
    cwd: join(root, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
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
