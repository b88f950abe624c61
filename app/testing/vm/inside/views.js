// Stands in for Fabric. Nothing is laid out or drawn: the screen is read from React's own tree.
import {doingNothing} from './nativeModules';

const TEXT_FIBER = 6;
// A view of the old architecture, which describes itself at run time.
const LEGACY_VIEW = {NativeProps: {}, Commands: {}, Constants: {}};
let anyFiber;
let root;

// Nothing is drawn until they are known.
function tellInsets({onInsetsChange}) {
  const insets = {top: 47, right: 0, bottom: 34, left: 0};
  const frame = {x: 0, y: 0, width: 390, height: 844};
  setTimeout(onInsetsChange, 0, {nativeEvent: {insets, frame}});
}

export function installViews() {
  const clone = (node) => node;
  Object.assign(globalThis, {
    nativeFabricUIManager: doingNothing({
      createNode(tag, name, _rootTag, _props, fiber) {
        anyFiber = fiber;
        if (name === 'RNCSafeAreaProvider') tellInsets(fiber.pendingProps);
        return {tag};
      },
      cloneNodeWithNewChildren: clone,
      cloneNodeWithNewProps: clone,
      cloneNodeWithNewChildrenAndProps: clone,
      createChildSet: () => [],
      completeRoot() {
        let top = anyFiber;
        while (!root && top?.return) top = top.return;
        root ??= top?.stateNode;
      },
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      unstable_getCurrentEventPriority: () => 0,
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({
      RCTVideo: LEGACY_VIEW,
      RTCVideoView: LEGACY_VIEW,
    }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => LEGACY_VIEW,
  });
}

const propsOf = (fiber) => fiber.memoizedProps ?? {};

function collect(first, isWanted, found) {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    // A covered screen
    if (propsOf(fiber)['aria-hidden'] === true) continue;
    if (isWanted(fiber)) found.push(fiber);
    collect(fiber.child, isWanted, found);
  }
  return found;
}

const fibersThat = (isWanted, top = root?.current) =>
  collect(top?.child, isWanted, []);

const textIn = (top) =>
  fibersThat(({tag}) => tag === TEXT_FIBER, top)
    .map((fiber) => fiber.memoizedProps)
    .join('');

const wordsOf = (fiber) =>
  fiber.type === 'RCTText' ? textIn(fiber) : propsOf(fiber).accessibilityLabel;

const saying = (pattern) =>
  fibersThat((fiber) => {
    const words = typeof fiber.type === 'string' && wordsOf(fiber);
    return words && pattern.test(words);
  });

/** The last match is the one on top. */
function handlerNear(words, name) {
  const handlers = saying(new RegExp(words)).map((match) => {
    let fiber = match;
    while (fiber && !propsOf(fiber)[name]) fiber = fiber.return;
    return fiber && propsOf(fiber)[name];
  });
  const handler = handlers.findLast(Boolean);
  if (!handler) throw new Error(`Nothing named ${words} takes ${name}.`);
  return handler;
}

const navigation = () =>
  fibersThat(({ref}) => ref?.current?.getRootState)[0].ref.current;

const namesIn = (table) =>
  fibersThat((fiber) => Array.isArray(propsOf(fiber)[table]))
    .flatMap((fiber) => propsOf(fiber)[table])
    .map(({name}) => name);

export const ACTIONS = {
  tap: (words) =>
    handlerNear(words, 'onPress')({nativeEvent: {}, preventDefault() {}}),
  focus: (words) => handlerNear(words, 'onFocus')({nativeEvent: {}}),
  fill: (words, text) => handlerNear(words, 'onChangeText')(text),
  open: (name, params) => navigation().navigate(name, params),
  goHome: () => navigation().reset({routes: [{name: 'Tabs'}]}),
};

/** These change nothing, so a replay leaves them out. */
export const LOOKS = {
  shows: (words) => saying(new RegExp(words)).length > 0,
  words: () => saying(/./).map(wordsOf),
  screen: () => navigation().getCurrentRoute().name,
  tables: () => ({tabs: namesIn('tabs'), screens: namesIn('screens')}),
};
