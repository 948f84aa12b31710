import { getHeapStatistics } from 'node:v8';
import { Worker } from 'node:worker_threads';
import type { Listening, ServeOptions } from './server-thread';

const SHUTDOWN_DEADLINE_MS = 15_000;

// Over thirty times what the server holds. Allowed 2 GB or more, V8 lets garbage grow to four times the live heap.
const MAX_HEAP_MB = 2000;

function stopOnSignals(thread: Worker): void {
  function stop() {
    thread.postMessage('stop');
    setTimeout(() => {
      console.error('Stopped with requests still under way.');
      process.exit(1);
    }, SHUTDOWN_DEADLINE_MS).unref();
  }
  // Not `once`: under npm one Ctrl-C arrives twice, from the terminal and passed on by npm.
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

/** The server runs in a thread of its own, which is how a program can set the size of its heap. */
export function serve(options: ServeOptions): void {
  const nodeDefaultMb = getHeapStatistics().heap_size_limit / 2 ** 20;
  const thread = new Worker(new URL('./server-thread.js', import.meta.url), {
    workerData: options,
    resourceLimits: { maxOldGenerationSizeMb: Math.min(MAX_HEAP_MB, nodeDefaultMb) },
  });
  thread.once('exit', (code) => (process.exitCode = code));
  thread.once('message', ({ url, greeting }: Listening) => {
    stopOnSignals(thread);
    console.log(greeting);
    // Tells a parent with a message channel, such as `npm run mobile`, that requests are taken.
    process.send?.({ url });
  });
}
