// Draws each screen on the sample, and looks for what a browser forgives and a phone does not.
import {act} from '@testing-library/react-native';
import {ScrollView, StyleSheet, VirtualizedList} from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports
import STYLE_NAMES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import {SAMPLE_LOGIN} from '../../../server/stand-in/sample/login';
import {
  paramsFromTheSample,
  TESTED_ELSEWHERE,
} from '../../../server/testing/screen-params';
import {
  currentScreen,
  open,
  renderApp,
  screen,
  waitFor,
  withServer,
} from '../../testing';
import {navigationRef} from '../utils/navigationRef';
import innerScreens from './screens';

jest.unmock('./usePreloading');

const server = withServer({sample: true});

// The navigator sets this one on covered screens, for browsers.
const STYLES = {...STYLE_NAMES, visibility: true};
const TEXT_HOSTS = /^(Text|RNSVG(Text|TSpan))$/;

const isControl = ({type, props}) =>
  type === 'TextInput' || (props?.accessible && props.onClick);
const holdsControl = ({children}) =>
  children?.some((child) => isControl(child) || holdsControl(child));

function faultsIn(node, parent) {
  if (typeof node === 'string') {
    return TEXT_HOSTS.test(parent.type) ? [] : [`"${node}" is outside a Text`];
  }
  const style = StyleSheet.flatten(node.props.style) ?? {};
  const unknown = Object.keys(style).filter((name) => !(name in STYLES));
  // VoiceOver reads an accessible view as one thing, and reaches nothing inside it.
  const hidesControl = node.props.accessible && holdsControl(node);
  return [
    ...(hidesControl
      ? [`${node.props.accessibilityLabel} holds a control`]
      : []),
    ...unknown.map((name) => `${node.type} has the style ${name}`),
    ...(node.children ?? []).flatMap((child) => faultsIn(child, node)),
  ];
}

function isInScrollView({parent}) {
  if (!parent) return false;
  const scrollsDown = parent.type === ScrollView && !parent.props.horizontal;
  return scrollsDown || isInScrollView(parent);
}

async function expectFitForAPhone(name) {
  const spinners = () => screen.queryAllByLabelText('Loading').map(() => name);
  await waitFor(() => expect(spinners()).toEqual([]));
  const nestedLists = screen
    .UNSAFE_queryAllByType(VirtualizedList)
    .filter((list) => !list.props.horizontal && isInScrollView(list));
  expect({
    name: currentScreen(),
    faults: [screen.toJSON()].flat().flatMap(faultsIn),
    nestedLists: nestedLists.length,
    hasFailed:
      screen.queryAllByText(/^(Try again|This is no longer there)$/).length > 0,
  }).toEqual({name, faults: [], nestedLists: 0, hasFailed: false});
}

test('every tab and inner screen', async () => {
  const paramsOf = await paramsFromTheSample(server);
  // Compiling them takes Jest longer than a wait lasts, so it must not fall inside one.
  for (const {getComponent} of innerScreens) getComponent();
  await renderApp({login: SAMPLE_LOGIN});
  for (const name of ['Consult', 'Academy', 'Me', 'Patients']) {
    await open(name);
    await expectFitForAPhone(name);
  }
  for (const {name} of innerScreens) {
    if (TESTED_ELSEWHERE.includes(name)) continue;
    await open(name, paramsOf(name));
    await expectFitForAPhone(name);
    await act(async () => navigationRef.reset({routes: [{name: 'Tabs'}]}));
  }
}, 600_000);
