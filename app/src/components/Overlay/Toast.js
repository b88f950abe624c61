import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {KeyboardStickyView} from '../../device/keyboard';
import useIsCramped from '../../hook/useIsCramped';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import TapShield from './TapShield';
import {useFloorHeight} from './toastFloor';
import {toastLifetime} from './toastLifetime';

const ABOVE_TABS = sizes.row + space.sm;

export default function Toast({message, tone, action, onClose}) {
  const floor = useFloorHeight();
  const {bottom} = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const isFailure = tone === 'danger';
  const lifetime = toastLifetime({tone, action});

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onClose, lifetime);
    return () => clearTimeout(timer);
  }, [message, lifetime, onClose]);

  return (
    <KeyboardStickyView
      offset={{opened: bottom}}
      style={[
        styles.place,
        !action && styles.untouchable,
        {bottom: bottom + Math.max(floor, ABOVE_TABS) + space.sm},
      ]}
    >
      <View
        role="status"
        style={[
          styles.toast,
          !isCramped && styles.inLine,
          isFailure && styles.failure,
        ]}
      >
        {!isCramped && (
          <Icon
            name={isFailure ? 'alert-circle-outline' : 'check'}
            tone="inverse"
          />
        )}
        <Text tone="inverse" style={!isCramped && layout.fill}>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="outline"
            tone="inverse"
            title={action.title}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        )}
        {action && <TapShield />}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  place: {position: 'absolute', left: space.md, right: space.md},
  inLine: {flexDirection: 'row', alignItems: 'center'},
  toast: {
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingVertical: space.sm,
    paddingHorizontal: space.inset,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  failure: {backgroundColor: colors.redText},
  untouchable: {pointerEvents: 'none'},
});
