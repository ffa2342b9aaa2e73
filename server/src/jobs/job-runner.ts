import { run, type Runner, type Task } from 'graphile-worker';
import type { ServerContext } from '../context.js';
import { unwrapQueryError } from '../database/errors.js';
import { attachmentJobs } from '../modules/attachments/attachments.jobs.js';
import { textJobs } from '../modules/texts/texts.jobs.js';
import type { Job } from './job.js';
import { createWorkerLogger } from './worker-logger.js';

const JOBS: Job[] = [...textJobs, ...attachmentJobs];
const CONCURRENCY = 4;

function buildWorkerTask(job: Job, context: ServerContext): Task {
  return async (payload, { job: { attempts, max_attempts } }) => {
    try {
      await job.run(job.payloadSchema.parse(payload), context, { isLast: attempts >= max_attempts });
    } catch (error) {
      // graphile-worker logs and stores the message.
      throw unwrapQueryError(error);
    }
  };
}

export function startJobRunner(context: ServerContext): Promise<Runner> {
  return run({
    connectionString: context.settings.DATABASE_URL,
    maxPoolSize: CONCURRENCY,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    parsedCronItems: [],
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, buildWorkerTask(job, context)])),
  });
}
