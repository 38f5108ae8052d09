import { useEffect } from 'react';

import { beginTask, endTask } from '../redux/lockSlice';
import { useInterfaceDispatch } from '../redux/store';

/** While `isUnfinished`, unlocking the app returns to the current screen instead of Home. */
export function useUnfinishedTask(isUnfinished: boolean): void {
  const dispatch = useInterfaceDispatch();
  useEffect(() => {
    if (!isUnfinished) {
      return undefined;
    }
    dispatch(beginTask());
    return () => {
      dispatch(endTask());
    };
  }, [dispatch, isUnfinished]);
}

/** Returns a function that marks a task as unfinished for as long as it runs. */
export function useUnfinishedTaskRunner() {
  const dispatch = useInterfaceDispatch();
  return async <Result>(task: () => Promise<Result>): Promise<Result> => {
    dispatch(beginTask());
    try {
      return await task();
    } finally {
      dispatch(endTask());
    }
  };
}
