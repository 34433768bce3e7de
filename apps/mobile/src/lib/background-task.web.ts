import type * as Native from './background-task';

/** A closed tab runs nothing. */
export const defineBackgroundTask: typeof Native.defineBackgroundTask = () => async () => {};
