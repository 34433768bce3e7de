import semver from 'semver';
import { NODE_VERSIONS } from '../base/product';
import { StartupError } from '../base/startup-error';

/** Too old, or SQLite's module aborts at a garbage collection some time after a good start (nodejs/node#65446). */
const KNOWN_BAD = '<20.19.0 || >=24.19.0 <24.24.0';

export function assertWorkingNode(version: string): void {
  if (semver.satisfies(version, KNOWN_BAD))
    throw new StartupError(`Node.js ${version} can't run this server reliably. Use one of these: ${NODE_VERSIONS}`);
}
