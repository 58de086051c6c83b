import { SingleBar } from 'cli-progress';

/** The output of a command. */
export interface Reporter {
  logMessage(message: string): void;
  /** Runs `task` under a progress bar that the task advances to `totalCount`. */
  trackProgress<Result>(
    label: string,
    totalCount: number,
    task: (advance: (count: number) => void) => Promise<Result>,
  ): Promise<Result>;
}

export const consoleReporter: Reporter = {
  logMessage: (message) => console.log(message),
  async trackProgress(label, totalCount, task) {
    if (totalCount === 0) return task(() => undefined);

    const progressBar = new SingleBar({
      format: `${label} [{bar}] {value}/{total}, {eta_formatted} left`,
      stream: process.stdout,
      noTTYOutput: true,
      notTTYSchedule: 10_000,
    });
    progressBar.start(totalCount, 0);
    try {
      return await task((count) => progressBar.increment(count));
    } finally {
      progressBar.stop();
    }
  },
};
