import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, sizes, space} from '../../assets/styles';
import useIsCramped from '../../hook/useIsCramped';
import {useTranslation} from '../../hook/useTranslation';
import Button from '../Button';
import IconButton from '../IconButton';
import Text from '../Text';

function StatusBarInk({blue}) {
  if (!useIsFocused()) return null;
  return <StatusBar barStyle={blue ? 'light-content' : 'dark-content'} />;
}

/** With a `title` it is an outlined button, and with only an icon and a label, an icon. Large text leaves room for the icon alone. */
function Action({action, tone}) {
  const isIcon = useIsCramped() && action.icon && !action.disabledReason;
  if (action.title && isIcon) {
    const {icon, title, label = title, disabled, onPress} = action;
    return <IconButton {...{icon, label, tone, disabled, onPress}} />;
  }
  return action.title ? (
    <Button
      compact
      variant="outline"
      tone={tone}
      {...action}
      style={styles.action}
    />
  ) : (
    <IconButton tone={tone} {...action} />
  );
}

/** A tab's root has a large title on the left; an inner screen, a way back and a centred one. */
export default function Header({title, action, blue}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const {key} = useRoute();
  const {type, routes} = navigation.getState();
  const isInner = type === 'stack' && routes[0].key !== key;
  const ink = blue ? 'inverse' : 'default';
  return (
    <View style={[{paddingTop: top}, blue && layout.onBlue]}>
      <StatusBarInk blue={blue} />
      <View style={styles.bar}>
        {isInner && (
          <View style={styles.side}>
            <IconButton
              icon="chevron-left"
              size={space.lg}
              tone={ink}
              label={t('back')}
              onPress={() => navigation.goBack()}
            />
          </View>
        )}
        <Text
          heading={1}
          center={isInner}
          variant={isInner ? 'subheading' : 'title'}
          tone={ink}
          numberOfLines={2}
          style={isInner ? styles.innerTitle : styles.rootTitle}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.end]}>
          {action ? (
            <Action action={action} tone={blue ? 'inverse' : 'info'} />
          ) : (
            <View style={styles.counterweight} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.row + space.xs,
    padding: space.xs,
  },
  // Equal shares centre the title; the minimum keeps a long one off the buttons.
  side: {flexGrow: 1, flexDirection: 'row', minWidth: sizes.target},
  end: {justifyContent: 'flex-end'},
  counterweight: {width: sizes.target},
  action: {marginRight: space.inset},
  innerTitle: {flexShrink: 1, minWidth: 0},
  rootTitle: {flexShrink: 1, marginLeft: space.inset},
});
