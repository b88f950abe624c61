import {useState} from 'react';
import {
  Image,
  Modal,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, radius, sizes, space} from '../assets/styles';
import {useImageSource} from '../hook/data';
import {useTranslation} from '../hook/useTranslation';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Tappable from './Tappable';
import Text from './Text';

const LARGEST_ZOOM = 4;

function FullView({url, label, preview, action, onClose}) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const source = useImageSource(url) ?? preview;
  return (
    <Modal aria-label={label} animationType="fade" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, {paddingTop: top, paddingBottom: bottom}]}>
        <View style={[layout.row, styles.bar]}>
          <IconButton
            icon="close"
            tone="inverse"
            label={t('close')}
            onPress={onClose}
          />
          <Text
            variant="strong"
            tone="inverse"
            numberOfLines={2}
            style={layout.fill}
          >
            {label}
          </Text>
          {action && (
            <Button
              compact
              variant="outline"
              tone="inverse"
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          )}
        </View>
        <ScrollView
          maximumZoomScale={LARGEST_ZOOM}
          contentContainerStyle={[layout.fill, layout.centered]}
        >
          {source ? (
            <Image
              aria-label={label}
              source={source}
              resizeMode="contain"
              style={styles.whole}
            />
          ) : (
            <Text center tone="inverse">
              {t('media.notLoaded')}
            </Text>
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

/** A thumbnail that opens full screen. `action` is a button in the full view, such as Delete. */
export default function Photo({
  url,
  label,
  size = sizes.thumbnail,
  action,
  style,
}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const preview = useImageSource(url, {thumbnail: true});
  return (
    <>
      <Tappable
        label={t('media.openPhoto', {label})}
        onPress={() => setOpen(true)}
        style={[
          layout.centered,
          styles.tile,
          {width: size, height: size},
          style,
        ]}
      >
        {preview ? (
          <Image aria-hidden source={preview} style={styles.whole} />
        ) : (
          <Icon name="image-outline" tone="muted" />
        )}
      </Tappable>
      {isOpen && (
        <FullView
          {...{url, label, preview, action}}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.card,
    backgroundColor: colors.band,
    overflow: 'hidden',
  },
  whole: {width: '100%', height: '100%'},
  viewer: {flex: 1, backgroundColor: colors.black},
  bar: {padding: space.sm},
});
