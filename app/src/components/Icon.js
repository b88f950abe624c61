import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import memoize from 'lodash/memoize';
import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {fonts, inks, sizes} from '../assets/styles';

// The library's own component makes new styles each time that it draws.
const faceAt = memoize(
  (fontSize) =>
    StyleSheet.create({
      face: {fontFamily: fonts.icons, fontSize, userSelect: 'none'},
    }).face,
);

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
function Icon({name, tone = 'default', size = sizes.icon, style}) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[faceAt(size), inks[tone], style]}
    >
      {String.fromCodePoint(glyphs[name] ?? glyphs.blank)}
    </Text>
  );
}

export default memo(Icon);
