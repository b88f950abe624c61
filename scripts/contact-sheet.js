// Prints a page of every library picture beside its instructions: contact-sheet.js [left|right]
import escape from 'lodash/escape.js';
import {CATALOGUE} from '#domain/exercises/catalogue/index.js';
import {drawingsOf} from '#domain/figures/draw.js';
import {SCENES} from '#domain/figures/scenes/index.js';
import {svgOf} from '#domain/figures/svg.js';

const [side] = process.argv.slice(2);

const cards = CATALOGUE.map(({id, name, isSided, instructions}) => {
  const {steps} = drawingsOf(SCENES[id], isSided ? side : null);
  return `<section>${svgOf(steps())}<p><b>${escape(name)}</b><br>${escape(instructions)}</p></section>`;
});

console.log(`<!doctype html><meta charset="utf-8"><title>Exercise library</title>
<style>
  body {display: grid; grid-template-columns: repeat(auto-fill, minmax(420px, 1fr)); gap: 8px; font: 13px sans-serif}
  section {display: flex; gap: 8px; break-inside: avoid}
  section > svg {flex: none; width: 220px; height: 160px}
</style>
${cards.join('\n')}`);
