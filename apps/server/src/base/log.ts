import type { Logger } from 'pino';
import { pino } from 'pino';

/** Lines are dropped while this much waits for a reader that has stalled. */
const MAX_WAITING_BYTES = 1024 * 1024;

/**
 * JSON lines on standard output. A line that can't be written is lost, and nothing else happens.
 * Pino's own destination would throw, and then retry for ever on the way out.
 */
export function createLog(level: string): Logger {
  const { stdout } = process;
  stdout.on('error', () => {});
  return pino({ level }, {
    write(line) {
      if (stdout.writableLength < MAX_WAITING_BYTES)
        stdout.write(line);
    },
  });
}
