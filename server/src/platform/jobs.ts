import type { FastifyBaseLogger } from 'fastify';

export interface Job {
  /** Runs the job now, or once more after the run that is under way. Never rejects. */
  run(): Promise<void>;
}

/** Periodic work. Every process runs every job, so a job claims its rows in the database. */
export class Jobs {
  private readonly jobs: Job[] = [];
  private readonly timers: NodeJS.Timeout[] = [];
  private stopped = false;

  constructor(private readonly log: FastifyBaseLogger) {}

  every(name: string, intervalMs: number, work: () => Promise<unknown>): Job {
    let last = Promise.resolve();
    let isWaiting = false;
    const runOnce = async () => {
      isWaiting = false;
      if (this.stopped) return;
      await work().catch((error: unknown) => this.log.warn({ err: error, job: name }, 'job failed'));
    };
    const run = () => {
      if (!isWaiting) last = last.then(runOnce);
      isWaiting = true;
      return last;
    };
    this.jobs.push({ run });
    this.timers.push(setInterval(() => void run(), intervalMs).unref());
    return { run };
  }

  /** Last added first, so that work which a feature hands to the platform is done too. */
  async runAll(): Promise<void> {
    for (const job of this.jobs.toReversed()) await job.run();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.timers.forEach(clearInterval);
    await this.runAll();
  }
}
