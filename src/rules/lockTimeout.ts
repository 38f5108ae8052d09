const LOCK_TIMEOUT_MS = 60_000;

/** A clock that moved backwards counts as expired, so changing the time cannot bypass the lock. */
export function hasLockTimeoutExpired(
  backgroundedAtMs: number,
  nowMs: number,
): boolean {
  const elapsedMs = nowMs - backgroundedAtMs;
  return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}
