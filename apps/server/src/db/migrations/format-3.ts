import type { MigrationStep } from './step';
import { ALERT_MAIL } from './alert-mail';
import { LEAVING } from './leaving';

export const FORMAT_3: MigrationStep[] = [
  ...LEAVING,
  ...ALERT_MAIL,
];
