import type { Services } from './services';

/** A write that the user didn't ask for. On a full disk it is logged, and the work goes on. */
export function tryBookkeeping({ logError }: Services, write: () => void): void {
  try {
    write();
  } catch (error) {
    logError(error);
  }
}
