import { MAX_MQTT_MESSAGE_BYTES, MINUTE } from '@scent/core';

// Far above a machine's need, and low enough that one gone wild can't crowd out the rest.
const MAX_REPORTS_PER_MINUTE = 12_000;
// Sockets are read faster than reports are stored, so what waits in between needs a bound.
const MAX_WAITING_REPORTS = 500;
const MAX_WAITING_BYTES = 256 * 1024;

/** How much one connection may report. */
export class ReportAllowance {
  private reports = 0;
  private countedSince = performance.now();
  private waitingReports = 0;
  private waitingBytes = 0;

  /** Counts a report. Returns the limit that it breaks, if any. */
  spend(bytes: number): string | undefined {
    if (performance.now() - this.countedSince > MINUTE) {
      this.reports = 0;
      this.countedSince = performance.now();
    }
    this.waitingBytes += bytes;
    if (bytes > MAX_MQTT_MESSAGE_BYTES)
      return `A report was over ${MAX_MQTT_MESSAGE_BYTES} bytes`;
    if (++this.reports > MAX_REPORTS_PER_MINUTE)
      return `It sent over ${MAX_REPORTS_PER_MINUTE} reports in a minute`;
    if (++this.waitingReports > MAX_WAITING_REPORTS || this.waitingBytes > MAX_WAITING_BYTES)
      return `It sent over ${MAX_WAITING_REPORTS} reports or ${MAX_WAITING_BYTES} bytes at once`;
  }

  taken(bytes: number): void {
    this.waitingReports--;
    this.waitingBytes -= bytes;
  }
}
