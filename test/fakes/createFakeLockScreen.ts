/** `content` is what the Lock Screen shows, and `history` is everything it was given. */
export function createFakeLockScreen() {
  const tapListeners = new Set<() => void>();
  const lockScreen = {
    content: null,
    history: [],
    async setContent(content) {
      lockScreen.content = content;
      lockScreen.history.push(content);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    emitTap: () => tapListeners.forEach((listener) => listener()),
  };
  return lockScreen;
}
