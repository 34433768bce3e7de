export type ErrorBody = {
  code: string;
  message: string;
  /** The input at fault, as a dotted path. */
  field?: string;
};
