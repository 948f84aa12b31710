import { buildAll } from './lib/build.mjs';
import { main } from './lib/run.mjs';

// npm runs this before packing and on an install from git, so that the package carries dist/.
if (!process.env.SKIP_PREPARE_BUILD) await main(buildAll);
