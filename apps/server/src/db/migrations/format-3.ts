import type { MigrationStep } from './step';
import { ALERT_MAIL } from './alert-mail';
import { GESTURES } from './gestures';
import { LEAVING } from './leaving';

export const FORMAT_3: MigrationStep[] = [
  ...GESTURES,
  ...LEAVING,
  ...ALERT_MAIL,
];
