/** A native module can reject with a plain object, so this does not test for `Error`. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}
