import { join } from 'node:path';
import { exportApp } from './lib/expo.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { main, root } from './lib/run.mjs';

// The Hermes compiler ships no binary for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

await main(async () => {
  await ensureInstalled();
  await exportApp(['android', 'ios'], join(root, 'dist/native'), canCompileBytecode ? [] : ['--no-bytecode']);
});
