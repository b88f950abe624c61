// Keys that are written out are checked here. One that is put together fails whichever test draws it.
import {readdirSync, readFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {parseSync, traverse} from '@babel/core';
import i18next from '.';
import en from './en';

const SOURCE = join(__dirname, '../..');
const HOOK = 'useTranslation';

const sources = readdirSync(SOURCE, {recursive: true})
  .filter((name) => /(?<!\.test)\.js$/.test(name))
  .map((name) => join(SOURCE, name));

const pathsIn = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : [prefix + key, ...pathsIn(value, `${prefix}${key}.`)],
  );
const KNOWN = Object.entries(en).flatMap(([namespace, words]) =>
  pathsIn(words, `${namespace}:`),
);

const ANYTHING = '.+';
const escaped = (text) => text.replace(/[^\w]/g, '\\$&');

/** The keys that an argument can be, as patterns. */
function patternsOf(node) {
  if (node?.type === 'StringLiteral') return [escaped(node.value)];
  if (node?.type === 'TemplateLiteral') {
    return [node.quasis.map(({value}) => escaped(value.cooked)).join(ANYTHING)];
  }
  if (node?.type !== 'ConditionalExpression') return [];
  return [node.consequent, node.alternate].flatMap(patternsOf);
}

/** Where `t` looks. One that was passed in may look anywhere. */
function scopeOf(call) {
  const {init} = call.scope.getBinding('t')?.path.node ?? {};
  if (call.node.callee.name !== 't' || init?.callee?.name !== HOOK) {
    return '.*[:.]';
  }
  const [namespace, options] = init.arguments;
  const prefix = options?.properties?.find(({key}) => key.name === 'keyPrefix');
  const [within = namespace ? ANYTHING : 'common'] = patternsOf(namespace);
  const [start = ANYTHING] = patternsOf(prefix?.value);
  return `(${within}|common):${prefix ? `${start}\\.` : ''}`;
}

function missingIn(code) {
  const missing = [];
  const tree = parseSync(code, {
    configFile: false,
    babelrc: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(tree, {
    CallExpression(call) {
      const {callee, arguments: inputs} = call.node;
      if ((callee.property ?? callee).name !== 't') return;
      for (const key of patternsOf(inputs[0])) {
        const scope = key.includes(':') ? '' : scopeOf(call);
        // A plural or a context adds to the key.
        const pattern = new RegExp(`^${scope}${key}(_[\\w-]+)?$`);
        if (!KNOWN.some((known) => pattern.test(known))) {
          missing.push(key.replaceAll('\\', ''));
        }
      }
    },
  });
  return missing;
}

test('every key in the source has its words', () => {
  const missing = sources.flatMap((file) => {
    const code = readFileSync(file, 'utf8');
    if (!/\bt\(/.test(code)) return [];
    return missingIn(code).map((key) => `${relative(SOURCE, file)}: ${key}`);
  });
  expect(missing).toEqual([]);
});

test('a key of another namespace, or of none, is found missing', () => {
  const code = `const {t} = ${HOOK}('offline');
    t('sendNow'); t('save'); t('inbox.requests'); t(\`nowhere.\${name}\`);`;
  expect(missingIn(code)).toEqual(['inbox.requests', 'nowhere..+']);
});

test('a key that is missing at run time is logged as an error', () => {
  const logged = jest.spyOn(console, 'error').mockReturnValue();
  const outcome = 'unheard-of';
  i18next.t(`followUps:outcomes.${outcome}`);
  expect(logged.mock.lastCall[0]).toContain('outcomes.unheard-of');
  logged.mockRestore();
});
