import {useNavigation} from '@react-navigation/native';
import {startTransition, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, sizes, space} from '../assets/styles';
import {KeyboardAwareScrollView, KeyboardStickyView} from '../device/keyboard';
import BarText from './BarText';
import {ErrorState} from './EmptyState';
import ErrorScroll from './Form/ErrorScroll';
import Header from './Header';
import OfflineNotice from './Header/OfflineNotice';
import ReviewBanner from './Header/ReviewBanner';
import Loading from './Loading';
import TapShield from './Overlay/TapShield';
import {useToastFloor} from './Overlay/toastFloor';
import usePullToRefresh from './usePullToRefresh';

const FOLLOWING_KEYBOARD = {
  Page: KeyboardAwareScrollView,
  Foot: KeyboardStickyView,
};
const STILL = {Page: ScrollView, Foot: View};

/**
 * The frame of every screen. Pass `scroll={false}` when the content is a List, and `noTyping`
 * when it has no text field, since following the keyboard takes a phone time to set up.
 */
export default function Screen({
  title,
  action,
  blue,
  reviewBanner,
  scroll = true,
  noTyping,
  padded,
  loading,
  error,
  onRefresh,
  onRetry = onRefresh,
  pinned,
  footer,
  scrollRef,
  children,
}) {
  const ownScrollRef = useRef(null);
  const scroller = scrollRef ?? ownScrollRef;
  const insets = useSafeAreaInsets();
  const isTab = useNavigation().getState().type === 'tab';
  const bottom = isTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = usePullToRefresh(onRefresh);
  const {Page, Foot} = noTyping ? STILL : FOLLOWING_KEYBOARD;

  const hasFooter = Boolean(footer) && !loading && !error;
  useToastFloor(hasFooter ? footerHeight : 0);

  let content = children;
  if (loading) content = <Loading />;
  else if (error) content = <ErrorState error={error} onRetry={onRetry} />;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottom,
        },
      ]}
    >
      <BarText>
        <Header title={title} action={action} blue={blue} />
        <OfflineNotice blue={blue} />
        {reviewBanner && <ReviewBanner />}
        {pinned}
      </BarText>
      {scroll ? (
        <Page
          ref={scroller}
          tabIndex={0}
          bottomOffset={footerHeight + space.lg}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, padded && styles.padded]}
        >
          <ErrorScroll scrollRef={scroller}>{content}</ErrorScroll>
        </Page>
      ) : (
        <View style={[layout.fill, padded && styles.padded]}>{content}</View>
      )}
      {hasFooter ? (
        <Foot offset={{opened: bottom}}>
          <View
            style={styles.footer}
            onLayout={({nativeEvent}) =>
              startTransition(() => setFooterHeight(nativeEvent.layout.height))
            }
          >
            <BarText>{footer}</BarText>
            <TapShield />
          </View>
        </Foot>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.white},
  content: {flexGrow: 1},
  padded: {padding: space.md, gap: space.md},
  footer: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: sizes.rule,
    borderTopColor: colors.band,
    backgroundColor: colors.white,
  },
});
