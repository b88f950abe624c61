// A phone's app is updated in its store.
export const updateApp = null;
