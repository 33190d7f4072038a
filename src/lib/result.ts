/** The outcome of an operation that the user's input can fail. message is shown to the user. */
export type Result<Value> = { isOk: true; value: Value } | Failure;

export interface Failure {
  isOk: false;
  message: string;
}

export function createSuccess<Value>(value: Value): Result<Value> {
  return { isOk: true, value };
}

export function createFailure(message: string): Failure {
  return { isOk: false, message };
}

export function getFailureMessage(result: Result<unknown> | null): string | null {
  return result && !result.isOk ? result.message : null;
}
