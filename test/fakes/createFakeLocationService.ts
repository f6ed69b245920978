/** `calls` lists the method calls after launch setup, by name. */
export function createFakeLocationService() {
  let fixHandler;

  const location = {
    calls: [],
    isRunning: false,
    permission: 'granted',
    /** What the user chooses in the system prompt. */
    promptAnswer: 'granted',
    startError: null,

    /** Delivers `fixes` even when updates are stopped, as a late callback does. */
    deliverFixes: (fixes) => fixHandler(fixes),

    setFixHandler(handler) {
      fixHandler = handler;
    },
    async getPermission() {
      location.calls.push('getPermission');
      return location.permission;
    },
    async requestPermission() {
      location.calls.push('requestPermission');
      if (location.permission === 'undetermined') {
        location.permission = location.promptAnswer;
      }
    },
    async startUpdates() {
      location.calls.push('startUpdates');
      if (location.startError) throw location.startError;
      location.isRunning = true;
    },
    async stopUpdates() {
      location.calls.push('stopUpdates');
      location.isRunning = false;
    },
  };
  return location;
}
