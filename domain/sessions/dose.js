/** An item's dose in figures and unit symbols, for pages and the terminal. */
export const doseInFigures = (item) =>
  item.type === 'electro'
    ? `${item.mode}, ${item.freqHz} Hz, ${item.pulseUs} µs, ≤ ${item.maxMa} mA, ${item.minutes} min`
    : `${item.sets} × ${item.reps}${item.holdSec ? ` × ${item.holdSec} s` : ''}`;
