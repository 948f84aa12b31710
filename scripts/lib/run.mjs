import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const root = resolve(import.meta.dirname, '../..');

/** @typedef {{ cwd?: string, env?: Record<string, string | undefined>, shell?: boolean }} RunOptions */

/** A failure that has been explained already, or that its message explains in full. */
export class CommandFailed extends Error {
  /**
   * @param {string} message
   * @param {number} [exitCode]
   */
  constructor(message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/** @param {string} message */
export function announce(message) {
  console.error(`> ${message}`);
}

/**
 * @param {string} path relative to the project's root
 * @returns {unknown}
 */
export function readJson(path) {
  return JSON.parse(readFileSync(join(root, path), 'utf8'));
}

/**
 * Runs a program on this terminal, and passes on a request to stop.
 * @param {string} command
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export async function run(command, args, { cwd = root, env, shell } = {}) {
  const child = spawn(command, args, { cwd, shell, stdio: 'inherit', env: { ...process.env, ...env } });
  /** @param {NodeJS.Signals} signal */
  const forward = (signal) => child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  try {
    const [code] = await once(child, 'exit');
    if (code !== 0) throw new CommandFailed('', code ?? 1);
  } finally {
    process.off('SIGINT', forward).off('SIGTERM', forward);
  }
}

/**
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function runNpm(args, options) {
  return run('npm', args, { ...options, shell: process.platform === 'win32' });
}

const toolEntries = {
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  vitest: 'vitest/vitest.mjs',
};

/**
 * @param {keyof typeof toolEntries} tool
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export function runTool(tool, args, options) {
  return run(process.execPath, [join(root, 'node_modules', toolEntries[tool]), ...args], options);
}

/**
 * Runs a script's body, ending without a stack trace when a step fails.
 * @param {(args: string[]) => Promise<unknown>} body
 */
export async function main(body) {
  try {
    await body(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof CommandFailed)) throw error;
    if (error.message) console.error(error.message);
    process.exitCode = error.exitCode;
  }
}
