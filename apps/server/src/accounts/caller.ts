/** The signed-in user, as far as access goes. */
export type Caller = { id: string; email: string; emailConfirmed: boolean };
