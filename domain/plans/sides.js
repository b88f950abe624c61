import {mirrorElectrodes, sideOfElectrode} from '../figures/electrodes.js';
import {TEMPLATE_SIDES} from './limits.js';

const OPPOSITE = {left: 'right', right: 'left'};

/** A template's electrodes are drawn for this treated side, and mirrored for the other. */
const DRAWN_SIDE = 'right';

export const isOneSide = (side) => Object.keys(OPPOSITE).includes(side);

/** The side that most items have, or null. */
export function treatedSideOf(items) {
  const sides = items.map(({side}) => side).filter(isOneSide);
  const likeFirst = sides.filter((side) => side === sides[0]).length;
  return (
    (likeFirst * 2 >= sides.length ? sides[0] : OPPOSITE[sides[0]]) ?? null
  );
}

const turnedFor = (item, treated) =>
  item.electrodes && treated === OPPOSITE[DRAWN_SIDE]
    ? {...item, electrodes: mirrorElectrodes(item.electrodes)}
    : item;

/** Left and right become "treated" and "other", for any patient. */
export function withoutSides(items) {
  const treated = treatedSideOf(items);
  return items.map((item) =>
    isOneSide(item.side)
      ? {
          ...turnedFor(item, treated),
          side: item.side === treated ? 'treated' : 'other',
        }
      : item,
  );
}

export const needsSide = ({side}) => TEMPLATE_SIDES.includes(side);

/** A template's items for a patient whose `treated` side is left, right or both. */
export const withSides = (items, treated) =>
  items.map((item) =>
    needsSide(item)
      ? {
          ...turnedFor(item, treated),
          side:
            item.side === 'treated' ? treated : (OPPOSITE[treated] ?? treated),
        }
      : item,
  );

// "A right angle" and "is left" name no side. Notes write "R knee" and "(L)".
const SIDE_WORDS = {
  left: [
    /(?<!\b(?:is|are|be|was|have|has) )\bleft\b(?! (?:over|out|off|on|in|to)\b)/i,
    /(?:^|[\s(])(?:L|Lt)(?=[).]|\s+\p{L})/u,
  ],
  right: [
    /(?<!\b(?:all|feels?|just) )\bright\b(?![ -](?:angles?|away|now|up|down|back|through|after|before|above|below|behind|next|over|out|in|into|to)\b)/i,
    /(?:^|[\s(])(?:R|Rt)(?=[).]|\s+\p{L})/u,
  ],
};

// "Left MCA stroke" names the side of the brain, and it is the other side that is weak.
const SIDE_OF_LESION =
  /\b(?:left|right|[LR]t?)[).]?[ -](?:sided )?(?=(?:[AMP]CA|CVA|ICH|brain)\b|stroke|hemispher|(?:middle |anterior |posterior |intra)?cereb|infarct|ischa?em|ha?emorrhag|frontal|parietal|thalam|pontine|lacunar|basal)/gi;

/** The one side of the body that a text names. Null if it names neither, or both. */
export function sideNamedIn(text) {
  const ofBody = (text ?? '').replace(SIDE_OF_LESION, '');
  const named = Object.keys(SIDE_WORDS).filter((side) =>
    SIDE_WORDS[side].some((words) => words.test(ofBody)),
  );
  return named.length === 1 ? named[0] : null;
}

function sideOfElectrodes(electrodes) {
  const sides = new Set(electrodes?.map(sideOfElectrode));
  sides.delete('middle');
  return sides.size === 1 ? [...sides][0] : null;
}

const areOpposite = (a, b) => isOneSide(a) && OPPOSITE[a] === b;

/**
 * What in an item names another side than the one it is for, as `{field, says, side}`.
 * An item with no side of its own is for the `treated` one.
 */
function clashesWithin(item, treated) {
  const side = item.side || treated;
  const said = {
    name: sideNamedIn(item.name),
    placement: sideNamedIn(item.placement),
    instructions: sideNamedIn(item.instructions),
    electrodes: sideOfElectrodes(item.electrodes),
  };
  return Object.entries(said)
    .filter(([, says]) => areOpposite(says, side))
    .map(([field, says]) => ({item, field, says, side}));
}

/** Every place where a plan's left and right disagree, with each other or with the diagnosis. */
export function sideClashes({title, phases, items}, diagnosis) {
  const diagnosed = sideNamedIn(diagnosis);
  const treated = treatedSideOf(items) ?? diagnosed;
  const ofPlan = [
    {field: 'diagnosis', says: diagnosed},
    {field: 'title', says: sideNamedIn(title)},
    ...phases.map((phase) => ({
      field: 'advice',
      phase,
      says: sideNamedIn(phase.advice),
    })),
  ];
  return [
    ...ofPlan
      .filter(({says}) => areOpposite(says, treated))
      .map((clash) => ({...clash, side: treated})),
    ...items.flatMap((item) => clashesWithin(item, treated)),
  ];
}
