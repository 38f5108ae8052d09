import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hasLockTimeoutExpired } from '../rules/lockTimeout';

interface LockState {
  /** `covered` hides the screens in the background, until the return shows whether to lock. */
  status: 'unlocked' | 'covered' | 'locked';
  coveredAtMs: number;
  /** Private screens do not mount before the first unlock. */
  hasBeenUnlocked: boolean;
  wasLockedManually: boolean;
  /** The number of unsaved forms and running transfers, which an unlock must not navigate away from. */
  unfinishedTaskCount: number;
}

const initialState: LockState = {
  status: 'locked',
  coveredAtMs: 0,
  hasBeenUnlocked: false,
  wasLockedManually: false,
  unfinishedTaskCount: 0,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    initializeLock(state, { payload: lockEnabled }: PayloadAction<boolean>) {
      state.status = lockEnabled ? 'locked' : 'unlocked';
      state.hasBeenUnlocked = !lockEnabled;
    },
    unlockApp(state) {
      state.wasLockedManually = false;
      state.status = 'unlocked';
      state.hasBeenUnlocked = true;
    },
    lockAppManually(state) {
      state.wasLockedManually = true;
      state.status = 'locked';
    },
    coverApp(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.status === 'unlocked') {
        state.status = 'covered';
        state.coveredAtMs = nowMs;
      }
    },
    resumeApp(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.status === 'covered') {
        state.status = hasLockTimeoutExpired(state.coveredAtMs, nowMs)
          ? 'locked'
          : 'unlocked';
      }
    },
    beginTask(state) {
      state.unfinishedTaskCount += 1;
    },
    endTask(state) {
      state.unfinishedTaskCount -= 1;
    },
  },
});

export const {
  initializeLock,
  unlockApp,
  lockAppManually,
  coverApp,
  resumeApp,
  beginTask,
  endTask,
} = lockSlice.actions;
