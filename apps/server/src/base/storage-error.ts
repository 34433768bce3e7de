/** `locked` may pass in a moment, and `damaged` never does. */
export type StorageFault = 'locked' | 'damaged' | 'failing';

/** The database can't do its work, through no fault of the query. The message is safe to show. */
export class StorageError extends Error {
  constructor(readonly fault: StorageFault, message: string, options?: ErrorOptions) {
    super(message, options);
  }
}
