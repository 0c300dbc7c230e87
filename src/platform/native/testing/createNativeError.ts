/** Returns an error as a native module rejects with it. */
export function createNativeError<Code extends string>(code: Code) {
  return Object.assign(new Error(code), { code });
}
