import { hash, verify } from '@node-rs/argon2';

let last: Promise<unknown> = Promise.resolve();

/** Anyone can make the server hash. Many at once would take all of Node.js's threads, which also pack the answers. */
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = last.then(work);
  last = result.catch(() => {});
  return result;
}

export const hashPassword = (password: string) => inTurn(() => hash(password));
export const matchesHash = (passwordHash: string, password: string) => inTurn(() => verify(passwordHash, password));
