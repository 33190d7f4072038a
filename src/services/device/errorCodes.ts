/** Expo's native modules derive error.code from the name of the native exception. */
export function hasErrorCode(error: unknown, codes: readonly string[]): boolean {
  return codes.some((code) => code === (error as { code?: unknown } | null | undefined)?.code);
}
