import { hashOf } from '../base/secrets';

const spelled = (hash: string) => `W/"list.${hash}"`;

/** The ETag of a list with this content. */
export function listTag(content: unknown): string {
  return spelled(hashOf(JSON.stringify(content)).slice(0, 22));
}

/** Our tag in what a caller sent back. Proxies respell one: Apache adds `-gzip`, and others drop `W/` or the quotes. */
export function listTagIn(sent: string | undefined): string | undefined {
  const hash = sent?.match(/list\.([\w-]{22})/)?.[1];
  return hash && spelled(hash);
}
