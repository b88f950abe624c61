import {Overlay} from '@rneui/themed';
import {ScrollView, StyleSheet, View} from 'react-native';
import {layout, space} from '../../assets/styles';
import Text from '../Text';

// Screen readers and keyboards leave by the dialog's own buttons.
const SILENT_BACKDROP = {accessible: false, tabIndex: -1};

/** Shown while it is mounted. `footer` holds its buttons, main one first. */
export default function Dialog({
  title,
  message,
  onClose,
  footer,
  children,
  ...overlay
}) {
  return (
    <Overlay
      isVisible
      aria-label={title}
      onBackdropPress={onClose}
      pressableProps={SILENT_BACKDROP}
      {...overlay}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        <View style={layout.stack}>
          <Text heading={2} variant="heading">
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
        </View>
        {children}
        <View style={layout.tight}>{footer}</View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({body: {padding: space.md, gap: space.md}});
