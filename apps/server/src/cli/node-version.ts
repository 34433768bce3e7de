import semver from 'semver';
import { NODE_VERSIONS } from '../base/product';
import { StartupError } from '../base/startup-error';

/**
 * Among those that `engines` leaves out are versions in which SQLite's module aborts at a garbage
 * collection, hours after a good start (nodejs/node#65446, #65262). One newer than all is let try.
 */
export function assertWorkingNode(version: string): void {
  if (!semver.satisfies(version, NODE_VERSIONS) && !semver.gtr(version, NODE_VERSIONS))
    throw new StartupError(`Node.js ${version} can't run this server reliably. Use one of these: ${NODE_VERSIONS}`);
}
