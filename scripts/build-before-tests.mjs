// The reliability tests run the built command, as an operator would.
export { buildServer as setup } from './lib/build.mjs';
