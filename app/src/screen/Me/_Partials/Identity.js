import {StyleSheet, View} from 'react-native';
import {layout, sizes, space} from '../../../assets/styles';
import {Avatar, Badge, Text} from '../../../components';
import useSpacedPhone from '../../../hook/useSpacedPhone';
import {useTranslation} from '../../../hook/useTranslation';

const BADGES = {
  missing: {tone: 'warning', icon: 'alert-outline'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  verified: {tone: 'success', icon: 'check-decagram'},
  rejected: {tone: 'warning', icon: 'alert-circle-outline'},
};

export default function Identity({account}) {
  const {t} = useTranslation('account');
  const {name, title, email} = account;
  const phone = useSpacedPhone(account.phone);
  const status = account.status ?? 'missing';
  return (
    <View style={[layout.onBlue, styles.banner]}>
      {name ? <Avatar name={name} size={sizes.dateBlock} /> : null}
      <View style={[layout.fill, layout.tight]}>
        <View>
          <Text variant="heading" tone="inverse">
            {name || email || phone}
          </Text>
          {title ? <Text tone="inverse">{title}</Text> : null}
        </View>
        <Badge {...BADGES[status]} label={t(`status.${status}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
});
