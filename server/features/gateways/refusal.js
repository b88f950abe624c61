export const PATIENCE_MS = 15_000;

/** `code` goes in the log, so it holds no address. After a final one, the message is not sent again. */
export const refusal = (code, {isFinal = false} = {}) =>
  Object.assign(new Error(code), {code, isFinal});
