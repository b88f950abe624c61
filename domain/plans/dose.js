/*
 * Every field of a dose, described once. The schemas, the editor, the comparison
 * before publishing, the companion's schedule and the printed pages read this.
 *
 *   label, unit   how a form names it
 *   range         what publishing allows; whole numbers unless `isDecimal`
 *   choices       one of these, instead of a range; with neither, it is text
 *   isRequired    publishing needs it; otherwise it is `unlessGiven`, or null
 *   isFolded      the editor keeps it under "More"
 *   isSetting     it is set on the device, and listed apart from the brief dose
 *   isPersonal    it is decided for each patient, so a template leaves it out
 *   appliesTo     the items that have it; it is null on the others
 *   rises         whether a change asks more of the patient
 *   brief, plain  its part of the dose in figures, and in words for the patient
 */
const POUNDS_A_KILOGRAM = 2.20462;

export const isGiven = (value) => value != null && value !== '';

const counted = (count, noun) =>
  `${count} ${noun}${Number(count) === 1 ? '' : 's'}`;

// A number and its unit stay on one line.
const measured = (value, unit) => `${value}\u00a0${unit}`;

const more = (from, to) => (to ?? 0) > (from ?? 0);
const less = (from, to) => more(to, from);

/** For a field whose meaning depends on another: `amountOf` reads the whole item. */
const moreOf = (amountOf) => (_from, _to, earlier, later) =>
  more(amountOf(earlier), amountOf(later));

const kilograms = ({load, loadUnit}) =>
  loadUnit === 'lb' ? load / POUNDS_A_KILOGRAM : load;

const span = (least, most, between) =>
  isGiven(most) && Number(most) !== Number(least)
    ? `${least}${between}${most}`
    : least;

const setsInBrief = (sets) => (isGiven(sets) ? `${sets} × ` : '');
const setsInWords = (sets) =>
  isGiven(sets) ? `${counted(sets, 'set')} of ` : '';

const isNmes = ({mode}) => mode !== 'TENS';

const timesPerDay = {
  label: 'Times a day',
  range: [1, 12],
  unlessGiven: 1,
  rises: more,
  brief: (times) => times > 1 && `${times}×\u00a0a\u00a0day`,
  plain: (times) =>
    times > 1 && (Number(times) === 2 ? 'twice a day' : `${times} times a day`),
};

export const DOSE = {
  exercise: {
    sets: {label: 'Sets', range: [1, 50], rises: more},
    reps: {
      label: 'Reps',
      range: [1, 500],
      rises: more,
      brief: (reps, {sets, repsMax}) =>
        setsInBrief(sets) + span(reps, repsMax, '–'),
      plain: (reps, {sets, repsMax}) =>
        setsInWords(sets) + counted(span(reps, repsMax, ' to '), 'repetition'),
    },
    repsMax: {
      label: 'Reps, up to',
      range: [1, 500],
      isFolded: true,
      rises: moreOf(({reps, repsMax}) => repsMax ?? reps),
    },
    minutes: {
      label: 'Duration',
      unit: 'min',
      range: [1, 180],
      rises: more,
      brief: (minutes, {sets}) => setsInBrief(sets) + measured(minutes, 'min'),
      plain: (minutes, {sets}) =>
        setsInWords(sets) + counted(minutes, 'minute'),
    },
    holdSec: {
      label: 'Hold',
      unit: 's',
      range: [0, 3600],
      rises: more,
      brief: (seconds) => seconds > 0 && `hold ${measured(seconds, 's')}`,
      plain: (seconds) =>
        seconds > 0 && `holding each for ${counted(seconds, 'second')}`,
    },
    load: {
      label: 'Load',
      range: [0.1, 1000],
      isDecimal: true,
      isFolded: true,
      unitField: 'loadUnit',
      rises: moreOf(kilograms),
      brief: (load, {loadUnit}) => measured(load, loadUnit ?? ''),
      plain: (load, {loadUnit}) => `with ${load} ${loadUnit}`,
    },
    loadUnit: {
      label: 'Load in',
      choices: ['kg', 'lb'],
      isFolded: true,
      appliesTo: ({load}) => isGiven(load),
      rises: moreOf(kilograms),
    },
    equipment: {
      label: 'Equipment',
      isFolded: true,
      // Words cannot be weighed: another band may be stiffer, and no rail is harder.
      rises: () => true,
      brief: (equipment) => equipment,
      plain: (equipment) => `using: ${equipment}`,
    },
    restSec: {
      label: 'Rest between sets',
      unit: 's',
      range: [0, 600],
      isFolded: true,
      rises: less,
      brief: (seconds) => `rest ${measured(seconds, 's')}`,
      plain: (seconds) =>
        seconds > 0
          ? `resting ${counted(seconds, 'second')} between sets`
          : 'with no rest between sets',
    },
    effort: {
      label: 'Effort',
      unit: 'of 10',
      range: [0, 10],
      isFolded: true,
      // An effort is a ceiling too, so taking it away allows more.
      rises: (from, to) => more(from, to ?? Infinity),
      brief: (effort) => `effort ${effort}/10`,
      plain: (effort) => `at an effort of ${effort} out of 10`,
    },
    timesPerDay,
  },
  electro: {
    mode: {
      label: 'Mode',
      choices: ['TENS', 'NMES'],
      isRequired: true,
      rises: (_from, to) => to === 'NMES',
      brief: (mode) => mode,
      plain: (mode, {minutes}) => `${mode} for ${counted(minutes, 'minute')}`,
    },
    maxMa: {
      label: 'Intensity cap',
      unit: 'mA',
      range: [1, 80],
      isPersonal: true,
      isDecimal: true,
      isRequired: true,
      rises: more,
      brief: (cap) => `up to ${measured(cap, 'mA')}`,
      plain: (cap) => `never above ${cap} mA`,
    },
    minutes: {
      label: 'Duration',
      unit: 'min',
      range: [1, 60],
      isRequired: true,
      rises: more,
      brief: (minutes) => measured(minutes, 'min'),
    },
    freqHz: {
      label: 'Frequency',
      unit: 'Hz',
      range: [1, 150],
      isSetting: true,
      isRequired: true,
      rises: more,
      plain: (hertz) => `at ${hertz} Hz`,
    },
    pulseUs: {
      label: 'Pulse width',
      unit: 'µs',
      range: [50, 400],
      isSetting: true,
      isRequired: true,
      rises: more,
      plain: (width) => `with a pulse width of ${width} µs`,
    },
    onSec: {
      label: 'On time',
      unit: 's',
      range: [1, 60],
      isSetting: true,
      appliesTo: isNmes,
      // Without on and off seconds the current never rests.
      rises: (from, to) => more(from ?? Infinity, to ?? Infinity),
      plain: (on, {offSec}) => `${counted(on, 'second')} on and ${offSec} off`,
    },
    offSec: {
      label: 'Off time',
      unit: 's',
      range: [1, 300],
      isSetting: true,
      appliesTo: isNmes,
      rises: less,
    },
    timesPerDay,
  },
};

const needs = (field, partner, message) => ({
  field,
  message,
  isBroken: (item) => isGiven(item[partner]) && !isGiven(item[field]),
});

const isCounted = (item) => !isGiven(item.minutes);
const BOTH_OR_NEITHER = 'Give both the on and the off seconds, or neither.';

/** What publishing asks of fields together. */
export const DOSE_RULES = {
  exercise: [
    ...[
      ['sets', 'Give the sets.'],
      ['reps', 'Give reps, or a duration.'],
    ].map(([field, message]) => ({
      field,
      message,
      isBroken: (item) => isCounted(item) && !isGiven(item[field]),
    })),
    {
      field: 'minutes',
      message: 'Give reps or a duration, not both.',
      isBroken: (item) => !isCounted(item) && isGiven(item.reps),
    },
    {
      field: 'repsMax',
      message: 'Give the reps first, and no fewer here.',
      isBroken: ({reps, repsMax}) =>
        isGiven(repsMax) && (!isGiven(reps) || repsMax < reps),
    },
    needs('loadUnit', 'load', 'Choose kg or lb.'),
  ],
  electro: [
    needs('onSec', 'offSec', BOTH_OR_NEITHER),
    needs('offSec', 'onSec', BOTH_OR_NEITHER),
  ],
};

const partsOf = (item, wording) =>
  Object.entries(DOSE[item.type])
    .map(
      ([field, described]) =>
        isGiven(item[field]) && described[wording]?.(item[field], item),
    )
    .filter(Boolean);

/** Such as "3 × 8–12 · 2 kg". What a draft lacks is left out. */
export const doseInBrief = (item) => partsOf(item, 'brief').join('\u00a0· ');

/** A published item's whole dose, such as "3 sets of 10 repetitions, twice a day". */
export const doseSentence = (item) => partsOf(item, 'plain').join(', ');

/** One field's value with its unit, or '' if the item has none. */
export function doseValue(item, field) {
  if (!isGiven(item[field])) return '';
  const {unit, unitField} = DOSE[item.type][field];
  const shownUnit = unitField ? item[unitField] : unit;
  return shownUnit ? measured(item[field], shownUnit) : String(item[field]);
}
