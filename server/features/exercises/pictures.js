import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import {z} from 'zod';
import {CATALOGUE} from '#domain/exercises/catalogue/index.js';
import {exerciseById, pictureUrlOf} from '#domain/exercises/lookup.js';
import {decimal, oneOf, requiredText} from '#domain/fields.js';
import {drawingsOf} from '#domain/figures/draw.js';
import {BODY_VIEWS, drawElectrodes} from '#domain/figures/electrodes.js';
import {SCENES} from '#domain/figures/scenes/index.js';
import {svgOf} from '#domain/figures/svg.js';
import {MOST_ELECTRODES, SIDES} from '#domain/plans/limits.js';
import {notFound} from '../../base/core/errors.js';

const READERS = ['therapist', 'patient'];

const exerciseSvg = memoize(
  (id, side) => svgOf(drawingsOf(SCENES[id], side).steps()),
  (id, side) => `${id} ${side}`,
);

/** The SVG of what `pictureOf` gives, unless that is a photo. */
export const pictureSvg = ({electrodes, exerciseId, side}) =>
  electrodes
    ? svgOf(drawElectrodes(electrodes))
    : exerciseSvg(exerciseId, side ?? null);

function sendSvg({reply}, picture) {
  reply.type('image/svg+xml');
  return pictureSvg(picture);
}

const share = decimal(0, 1);
const electrodeList = requiredText(500)
  .transform((list) => chunk(list.split(','), 3))
  .pipe(
    z
      .array(
        z.tuple(
          [oneOf(BODY_VIEWS), share, share],
          'Give each electrode as view,x,y.',
        ),
      )
      .max(MOST_ELECTRODES, `Give at most ${MOST_ELECTRODES} electrodes.`),
  );

const libraryView = (exercise) => ({
  ...exercise,
  pictureUrl: pictureUrlOf({exerciseId: exercise.id}),
});

export const pictureRoutes = [
  {
    method: 'GET',
    path: '/exercise-library',
    summary: 'The library, which has had no clinical review, in one page',
    role: 'therapist',
    compressed: true,
    handle: () => ({items: CATALOGUE.map(libraryView), next: null}),
  },
  {
    method: 'GET',
    path: '/pictures/exercises',
    summary:
      "A library exercise's start and finish as SVG, with the side marked",
    role: READERS,
    compressed: true,
    query: z.object({id: requiredText(), side: oneOf(SIDES).optional()}),
    handle(ctx) {
      const {id, side} = ctx.query;
      if (!exerciseById(id)) throw notFound();
      return sendSvg(ctx, {exerciseId: id, side});
    },
  },
  {
    method: 'GET',
    path: '/pictures/electrodes',
    summary:
      'A body outline as SVG, with the electrodes listed as view,x,y,view,x,y…',
    role: READERS,
    compressed: true,
    query: z.object({at: electrodeList}),
    handle: (ctx) =>
      sendSvg(ctx, {
        electrodes: ctx.query.at.map(([view, x, y]) => ({view, x, y})),
      }),
  },
];
