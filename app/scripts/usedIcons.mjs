import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import pick from 'lodash/pick.js';
import subsetFont from 'subset-font';

const SOURCES = ['../src/', '../web/'].map(
  (path) => new URL(path, import.meta.url),
);
const FOLDER = new URL('../build/', import.meta.url);

const readFromKit = (path) =>
  readFileSync(
    createRequire(import.meta.url).resolve(
      `@react-native-vector-icons/material-design-icons/${path}`,
    ),
  );

const codeIn = (folder) =>
  readdirSync(folder, {recursive: true})
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(new URL(path, folder), 'utf8'));

/** Every quoted word may be an icon's name, and the tab bar adds "-outline" to it. */
const possibleNames = () =>
  SOURCES.flatMap(codeIn)
    .flatMap((code) => code.match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? [])
    .flatMap((word) => [word, `${word}-outline`]);

/** A Vite plugin that cuts the font of 7,000 icons, and its table, down to those that the code names. */
export default function usedIcons() {
  const glyphs = pick(
    JSON.parse(readFromKit('glyphmaps/MaterialDesignIcons.json')),
    ['blank', ...possibleNames()],
  );
  return {
    name: 'usedIcons',
    async buildStart() {
      const font = await subsetFont(
        readFromKit('fonts/MaterialDesignIcons.ttf'),
        String.fromCodePoint(...Object.values(glyphs)),
      );
      mkdirSync(FOLDER, {recursive: true});
      writeFileSync(new URL('icons.ttf', FOLDER), font);
    },
    load: {
      filter: {id: /glyphmaps\/MaterialDesignIcons\.json$/},
      handler: () => JSON.stringify(glyphs),
    },
  };
}
