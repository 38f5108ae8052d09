export type AppErrorCode =
  | 'authenticationFailed'
  | 'backupTooNew'
  | 'backupUnreadable'
  | 'databaseTooNew'
  | 'invalidRecord'
  | 'keyUnreadable'
  | 'limitExceeded'
  | 'permissionDenied'
  | 'photoUnusable'
  | 'recordNotFound'
  | 'vcardUnreadable'
  | 'wrongPassword';

/** An expected failure. `message` is shown to the user as is. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

// The texts with which SQLite, Android and iOS report a full disk.
const DISK_FULL_PATTERN =
  /ENOSPC|disk is full|no space left|enough (free )?space|out of space/i;

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** Returns the cause of `error` in the user's words, or `fallbackMessage` if it is unknown. */
export function getUserMessage(
  error: unknown,
  fallbackMessage: string,
): string {
  if (error instanceof AppError) {
    return error.message;
  }
  return DISK_FULL_PATTERN.test(String(error))
    ? 'Your phone is out of space. Free some up and try again.'
    : fallbackMessage;
}
