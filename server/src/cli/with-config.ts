import { readConfig, StartupError, type Config } from '../platform/config';

/** Runs a command on the settings. What the operator can mend is told in one line, with exit code 1. */
export async function withConfig(
  command: (config: Config) => Promise<void>,
  options?: Parameters<typeof readConfig>[1],
): Promise<void> {
  try {
    await command(readConfig(process.env, options));
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
