import type { MigrationStep } from './step';

export const FORMAT_2: MigrationStep[] = [
];
