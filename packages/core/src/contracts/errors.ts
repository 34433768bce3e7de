/** Why a command failed. A machine with newer firmware may give a reason of its own. */
export type FailureReason
  = | 'timeout'
    | 'superseded'
    | 'offline'
    | 'oil_empty'
    | 'expired'
    | 'id_reused'
    | 'access_expired'
    | 'forbidden'
    | 'not_found'
    | (string & {});

export type ErrorBody = {
  code: string;
  message: string;
  /** The input at fault, as a dotted path. */
  field?: string;
};
