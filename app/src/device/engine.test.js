test('tests on the native code path lack what Hermes lacks', () => {
  const present = Object.entries({
    toSorted: [].toSorted,
    structuredClone: global.structuredClone,
    DOMException: global.DOMException,
    TextDecoder: global.TextDecoder,
    canParse: URL.canParse,
    timeout: AbortSignal.timeout,
    any: AbortSignal.any,
    randomUUID: crypto.randomUUID,
    subtle: crypto.subtle,
  }).filter(([, value]) => value);
  expect(present).toEqual([]);
});
