export interface SystemClock {
  getEpochMs(): number;
  /** Returns the system's current IANA time zone. It must follow a change while the process runs. */
  getTimeZone(): string;
}
