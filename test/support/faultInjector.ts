export type FaultMode = 'fail' | 'stop';

/**
 * Interrupts file, key and database call number `faultIndex` of an operation.
 * `fail` rejects that one call. `stop` simulates the end of the process: no further call returns.
 */
export function createFaultInjector(mode: FaultMode, faultIndex: number) {
  let callCount = -Infinity;
  let signalStop;
  const stopped = new Promise(resolve => {
    signalStop = resolve;
  });

  const wrapMethods = target =>
    new Proxy(target, {
      get(_target, name) {
        if (typeof target[name] !== 'function') {
          return target[name];
        }
        return (...parameters) => {
          const callIndex = callCount;
          callCount += 1;
          if (mode === 'stop' && callIndex >= faultIndex) {
            signalStop();
            return new Promise(() => undefined);
          }
          return callIndex === faultIndex
            ? Promise.reject(new Error(`Injected fault in ${name}`))
            : target[name](...parameters);
        };
      },
    });

  return {
    wrapPlatform: platform => ({
      ...platform,
      archive: wrapMethods(platform.archive),
      documents: wrapMethods(platform.documents),
      files: wrapMethods(platform.files),
      keyStore: wrapMethods(platform.keyStore),
      databaseDriver: wrapMethods({
        openConnection: async options =>
          wrapMethods(await platform.databaseDriver.openConnection(options)),
      }),
    }),

    /** Runs `operation` with the fault armed. The outcome is `completed`, `failed` or `stopped`. */
    async runWithFault(operation) {
      callCount = 0;
      const outcome = await Promise.race([
        operation().then(
          () => 'completed',
          () => 'failed',
        ),
        stopped.then(() => 'stopped'),
      ]);
      return { outcome, wasInjected: callCount > faultIndex };
    },
  };
}
