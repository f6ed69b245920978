/** Returns a copy of `service` with `wrapMethod` applied to each of its functions. */
export function wrapMethods(service, wrapMethod) {
  return Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function' ? wrapMethod(member) : member,
    ])
  );
}
