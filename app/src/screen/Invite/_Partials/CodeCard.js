import {StyleSheet} from 'react-native';
import {space} from '../../../assets/styles';
import {Card, Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatDateTime} from '../../../utils/format';

export default function CodeCard({invite: {code, expiresAt}, name}) {
  const {t} = useTranslation('patients');
  return (
    <Card tone="info" style={styles.card}>
      <Text center>{t('invite.codeFor', {name})}</Text>
      <Text
        center
        selectable
        variant="display"
        tone="info"
        maxFontSizeMultiplier={1}
        accessibilityLabel={[...code].join(' ')}
        style={styles.code}
      >
        {code}
      </Text>
      <Text center variant="caption" tone="muted">
        {t('invite.validUntil', {time: formatDateTime(expiresAt)})}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: space.sm},
  code: {letterSpacing: space.xs},
});
