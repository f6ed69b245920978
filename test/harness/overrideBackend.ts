/** Returns a `beforeLaunch` that replaces the backend's methods with `getOverrides(backend)`. */
export function overrideBackend(getOverrides) {
  return ({ server }) => {
    const { createBackend } = server;
    server.createBackend = (userId) => {
      const backend = createBackend(userId);
      return { ...backend, ...getOverrides(backend) };
    };
  };
}
