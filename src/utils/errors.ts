export function errorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** An error of the app's own, with a code that is safe to record. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}

/** The code that Firebase, a native module or the app gave an error; '' if none. */
export function codeOf(error: unknown): string {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' ? code : '';
}
