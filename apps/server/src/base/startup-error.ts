/** Something that whoever runs the server can put right. It is shown as one line, without a stack. */
export class StartupError extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
