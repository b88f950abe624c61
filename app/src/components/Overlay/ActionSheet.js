import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, radius, space} from '../../assets/styles';
import {onBackButton} from '../../device/backButton';
import {useTranslation} from '../../hook/useTranslation';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import {useShieldAroundLayer} from './layerChanges';

const QUICKLY = {duration: 180};

const Background = ({style}) => <View style={[style, styles.sheet]} />;

function ActionRow({action, onClose}) {
  const {title, icon, destructive, disabledReason, onPress} = action;
  const enabledTone = destructive ? 'danger' : undefined;
  return (
    <Row
      title={title}
      label={[title, disabledReason].filter(Boolean).join(' ')}
      subtitle={disabledReason}
      icon={icon}
      tone={disabledReason ? 'muted' : enabledTone}
      disabled={Boolean(disabledReason)}
      chevron={false}
      ruled={false}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
}

export default function ActionSheet({title, actions, onClose}) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();

  useShieldAroundLayer();
  useEffect(() => onBackButton(onClose), [onClose]);

  return (
    <GestureHandlerRootView
      role="dialog"
      aria-modal
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={QUICKLY}
        topInset={top + space.lg}
        handleComponent={null}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetScrollView
          contentContainerStyle={{paddingBottom: bottom + space.sm}}
        >
          <View style={[layout.spread, styles.head]}>
            <Text
              heading={2}
              variant="subheading"
              numberOfLines={2}
              style={layout.fill}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="muted"
              label={t('close')}
              onPress={onClose}
            />
          </View>
          {actions.filter(Boolean).map((action) => (
            <ActionRow key={action.title} action={action} onClose={onClose} />
          ))}
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    borderTopLeftRadius: radius.bubble,
    borderTopRightRadius: radius.bubble,
    backgroundColor: colors.white,
  },
  head: {padding: space.sm, paddingLeft: space.md},
});
