/** Set `suspendsInBackground` to behave like iOS without location updates. */
export function createFakeBackgroundExecution() {
  const execution = {
    work: null,
    suspendsInBackground: false,
    async setWork(work) {
      execution.work = work;
    },
    willSuspendInBackground: async () => execution.suspendsInBackground,
  };
  return execution;
}
