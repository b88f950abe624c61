import {StyleSheet, View} from 'react-native';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {Icon, Tappable, Text} from '../../../components/basics';
import {useTranslation} from '../../../hook/useTranslation';

const LABEL_SCALE = 1.4;

function RoundButton({icon, label, color, isLit, onPress}) {
  const backgroundColor = color ?? (isLit ? colors.white : colors.muted);
  return (
    <Tappable label={label} onPress={onPress} style={styles.button}>
      <View style={[layout.centered, styles.disc, {backgroundColor}]}>
        <Icon
          name={icon}
          size={space.lg}
          tone={isLit ? 'default' : 'inverse'}
        />
      </View>
      <Text
        center
        variant="label"
        tone="inverse"
        maxFontSizeMultiplier={LABEL_SCALE}
      >
        {label}
      </Text>
    </Tappable>
  );
}

export default function CallControls({view, controls}) {
  const {t} = useTranslation('consult');
  const {phase, isMuted, isCameraOff} = view;
  const hangUp = {
    icon: 'phone-hangup',
    color: colors.red,
    onPress: controls.hangUp,
  };

  if (phase === 'incoming') {
    return (
      <View style={styles.bar}>
        <RoundButton {...hangUp} label={t('call.decline')} />
        <RoundButton
          icon="video"
          color={colors.green}
          label={t('call.answer')}
          onPress={controls.answer}
        />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <RoundButton
        icon={isMuted ? 'microphone-off' : 'microphone'}
        label={t(isMuted ? 'call.unmute' : 'call.mute')}
        isLit={isMuted}
        onPress={controls.toggleMute}
      />
      <RoundButton {...hangUp} label={t('call.end')} />
      <RoundButton
        icon={isCameraOff ? 'video-off' : 'video'}
        label={t(isCameraOff ? 'call.cameraOn' : 'call.cameraOff')}
        isLit={isCameraOff}
        onPress={controls.toggleCamera}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    margin: space.inset,
    paddingVertical: space.inset,
    borderRadius: radius.bubble,
    backgroundColor: colors.scrim,
  },
  button: {flex: 1, alignItems: 'center', gap: space.xs},
  disc: {
    width: sizes.dateBlock,
    height: sizes.dateBlock,
    borderRadius: radius.pill,
  },
});
