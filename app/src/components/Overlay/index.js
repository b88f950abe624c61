import uniqueId from 'lodash/uniqueId';
import {createContext, useContext, useMemo, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {layout} from '../../assets/styles';
import Confirmation from './Confirmation';
import {LayerShield} from './layerChanges';
import Toast from './Toast';

const Overlays = createContext(null);

// Its gesture and animation libraries are too large to load at the start.
function ActionSheet(props) {
  const Sheet = require('./ActionSheet').default;
  return <Sheet {...props} />;
}

/** `await confirm({title, message, confirmTitle, destructive})` gives true or false. */
export const useConfirm = () => useContext(Overlays).confirm;

/** `toast(message, {tone: 'danger', action: {title, onPress}})` */
export const useToast = () => useContext(Overlays).toast;

/** Closes the toast, unless it tells of a failure. */
export const useWithdrawGoodNews = () => useContext(Overlays).withdrawGoodNews;

/** `showActions({title, actions: [{title, icon, onPress, destructive, disabledReason}]})` */
export const useActionSheet = () => useContext(Overlays).showActions;

export function OverlayProvider({children}) {
  const [question, setQuestion] = useState(null);
  const [notice, setNotice] = useState(null);
  const [sheet, setSheet] = useState(null);

  const overlays = useMemo(
    () => ({
      confirm: (props) =>
        new Promise((resolve) => {
          const onAnswer = (answer) => {
            setQuestion(null);
            resolve(answer);
          };
          Keyboard.dismiss();
          setQuestion({...props, onAnswer});
        }),
      toast: (message, options) =>
        setNotice({
          ...options,
          id: uniqueId(),
          message,
          onClose: () => setNotice(null),
        }),
      withdrawGoodNews: () =>
        setNotice((shown) => (shown?.tone === 'danger' ? shown : null)),
      showActions(props) {
        Keyboard.dismiss();
        setSheet({...props, onClose: () => setSheet(null)});
      },
    }),
    [],
  );

  return (
    <Overlays.Provider value={overlays}>
      {/* Not collapsable, or hiding it would move every native view to a new parent. */}
      <View
        collapsable={false}
        aria-hidden={Boolean(sheet)}
        inert={Boolean(sheet)}
        style={layout.fill}
      >
        {children}
      </View>
      {notice && <Toast key={notice.id} {...notice} />}
      {sheet && <ActionSheet {...sheet} />}
      {question && <Confirmation {...question} />}
      <LayerShield />
    </Overlays.Provider>
  );
}
