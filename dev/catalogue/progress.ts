import {SingleBar} from 'cli-progress';

/** Runs `action` under a progress bar, which `action` advances by a count of finished items. */
export async function withProgressBar(
  label: string,
  itemCount: number,
  action: (advance: (count: number) => void) => Promise<unknown>,
): Promise<void> {
  const progressBar = new SingleBar({
    format: `${label} [{bar}] {value}/{total}`,
    noTTYOutput: true,
    notTTYSchedule: 5000,
  });
  progressBar.start(itemCount, 0);
  try {
    await action(count => progressBar.increment(count));
  } finally {
    progressBar.stop();
  }
}
