// The VM can only read lines and print them, so the disk and the network are asked for in Node.
const waiting = new Map();
let lastId = 0;
let calls = [];
let errors = [];

export const ask = (name, ...inputs) =>
  new Promise((resolve) => {
    waiting.set(++lastId, resolve);
    calls.push({id: lastId, name, inputs});
  });

export function takeAnswer({id, value}) {
  waiting.get(id)(value);
  waiting.delete(id);
}

export const reportError = (error) =>
  errors.push(String(error?.stack ?? error).slice(0, 700));

/** What has been asked, and has gone wrong, since the last time. */
export function drain() {
  const drained = {calls, errors};
  calls = [];
  errors = [];
  return drained;
}
