import type { MigrationStep } from './step';
import { ACCOUNTS_AND_GUESTS } from './accounts-and-guests';
import { ACTIONS } from './actions';

export const FORMAT_2: MigrationStep[] = [
  ...ACCOUNTS_AND_GUESTS,
  ...ACTIONS,
];
