import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../../assets/styles';
import {Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {fractionOf, minutes} from '../../../utils/sessionWords';

const Figure = ({label, value, detail}) => (
  <View accessible style={styles.figure}>
    <Text variant="label" tone="muted">
      {label}
    </Text>
    <Text variant="heading">{value}</Text>
    {detail ? (
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    ) : null}
  </View>
);

/** A period's totals. Pain and minutes wait until all of its days are known. */
export default function Figures({progress, isWhole}) {
  const {t} = useTranslation('progress');
  const {adherence, pain, electroMinutes} = progress;
  return (
    <View style={[layout.wrap, styles.figures]}>
      <Figure
        label={t('figures.adherence')}
        value={adherence.percent === null ? t('none') : t('percent', adherence)}
        detail={adherence.scheduled ? fractionOf(adherence) : t('day.rest')}
      />
      {isWhole && pain && (
        <Figure
          label={t('figures.pain')}
          value={
            pain.first === pain.last
              ? String(pain.last)
              : t('figures.painTrend', pain)
          }
          detail={t('figures.highest', pain)}
        />
      )}
      {isWhole && electroMinutes > 0 && (
        <Figure label={t('figures.electro')} value={minutes(electroMinutes)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {alignItems: 'flex-start', columnGap: space.inset},
  figure: {flexGrow: 1},
});
