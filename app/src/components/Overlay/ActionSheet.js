import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, radius, sizes, space, tints} from '../../assets/styles';
import {onBackButton} from '../../device/backButton';
import {useTranslation} from '../../hook/useTranslation';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';
import {useShieldAroundLayer} from './layerChanges';

const QUICKLY = {duration: 180};

const Background = ({style}) => <View style={[style, styles.sheet]} />;

function ActionRow({action, onClose}) {
  const {title, subtitle, icon, destructive, disabledReason, onPress} = action;
  const enabledTone = destructive ? 'danger' : undefined;
  return (
    <Row
      title={title}
      label={[title, disabledReason ?? subtitle].filter(Boolean).join(' ')}
      subtitle={disabledReason ?? subtitle}
      icon={icon}
      tone={disabledReason ? 'muted' : enabledTone}
      disabled={Boolean(disabledReason)}
      chevron={Boolean(subtitle)}
      ruled={false}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
}

const rowsOf = (actions, onClose) =>
  actions
    .filter(Boolean)
    .map((action) => (
      <ActionRow key={action.title} action={action} onClose={onClose} />
    ));

function Tiles({actions, onClose}) {
  if (actions.length === 0) return null;
  const reason = actions.find((each) => each.disabledReason)?.disabledReason;
  return (
    <View style={[layout.gutters, layout.tight, styles.tiles]}>
      <View style={styles.tileRow}>
        {actions.map(({title, icon, disabledReason, onPress}) => {
          const tone = disabledReason ? 'muted' : 'info';
          return (
            <Tappable
              key={title}
              label={title}
              accessibilityHint={disabledReason}
              disabled={Boolean(disabledReason)}
              onPress={() => {
                onClose();
                onPress();
              }}
              style={[styles.tile, tints[tone]]}
            >
              <Icon name={icon} tone={tone} />
              <Text center variant="tiny" tone={tone}>
                {title}
              </Text>
            </Tappable>
          );
        })}
      </View>
      {reason && (
        <Text variant="caption" tone="muted">
          {reason}
        </Text>
      )}
    </View>
  );
}

function Group({title, actions, onClose}) {
  if (!actions.some(Boolean)) return null;
  return (
    <View style={styles.group}>
      <Text heading={3} variant="label" tone="muted" style={styles.groupTitle}>
        {title}
      </Text>
      {rowsOf(actions, onClose)}
    </View>
  );
}

/** From the top: `tiles` side by side, `groups` as [{title, actions}], then `actions`. */
export default function ActionSheet({
  title,
  tiles = [],
  groups = [],
  actions = [],
  onClose,
}) {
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
              style={styles.title}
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
          <Tiles actions={tiles.filter(Boolean)} onClose={onClose} />
          {groups.map((group) => (
            <Group key={group.title} {...group} onClose={onClose} />
          ))}
          {rowsOf(actions, onClose)}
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
  tiles: {paddingBottom: space.xs},
  tileRow: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.hair},
  tile: {
    flexGrow: 1,
    minWidth: sizes.dateBlock + space.sm,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm + space.hair,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
  group: {borderBottomWidth: sizes.rule, borderBottomColor: colors.band},
  groupTitle: {paddingTop: space.sm, paddingHorizontal: space.md},
  title: {flex: 1, minWidth: 0},
  head: {padding: space.sm, paddingLeft: space.md},
});
