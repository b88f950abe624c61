import {useRef} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {KeyboardAvoidingView} from '../../device/keyboard';
import ErrorScroll from '../Form/ErrorScroll';
import IconButton from '../IconButton';
import Text from '../Text';
import {LayerShield, useShieldAroundLayer} from './layerChanges';

// As large as the message gets. Any larger, and "electrotherapy" breaks on a small phone.
const TITLE_SCALE = 1.6;

/**
 * Shown while it is mounted. `footer` holds its buttons, main one first.
 * A long one gives a `closeLabel`, for a way out beside its title.
 */
export default function Dialog({
  title,
  message,
  onClose,
  closeLabel,
  footer,
  children,
  Layer = Modal,
}) {
  useShieldAroundLayer();
  const scrollRef = useRef(null);
  const {top, bottom} = useSafeAreaInsets();
  const clearance = {
    paddingTop: top + space.md,
    paddingBottom: bottom + space.md,
  };
  return (
    <Layer
      transparent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* Android does not resize a dialog's window, and only this library follows the keyboard there. */}
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[layout.fill, layout.centered, clearance]}>
          {/* Screen readers and keyboards leave by the dialog's own buttons. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            style={styles.card}
            contentContainerStyle={styles.body}
          >
            <View style={layout.stack}>
              <View style={layout.spread}>
                <Text
                  style={layout.fill}
                  heading={2}
                  variant="heading"
                  maxFontSizeMultiplier={TITLE_SCALE}
                >
                  {title}
                </Text>
                {closeLabel ? (
                  <IconButton
                    icon="close"
                    label={closeLabel}
                    onPress={onClose}
                  />
                ) : null}
              </View>
              {message ? <Text>{message}</Text> : null}
            </View>
            <ErrorScroll scrollRef={scrollRef}>{children}</ErrorScroll>
            <View style={layout.tight}>{footer}</View>
          </ScrollView>
        </View>
        <LayerShield />
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  card: {
    flexGrow: 0,
    width: '90%',
    maxWidth: sizes.dialog,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
  body: {padding: space.md, gap: space.md},
});
