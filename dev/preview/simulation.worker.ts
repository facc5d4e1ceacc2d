import { executeJob, type Job } from '@/lib/retirement/analysis/jobs';

self.onmessage = ({ data: job }: MessageEvent<Job>): void => {
  const result = executeJob(job, (progress) => self.postMessage({ progress }));
  self.postMessage({ result });
};
