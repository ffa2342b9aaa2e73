import type { Job } from '../../jobs/job.js';

export const textJobs: Job[] = [];
