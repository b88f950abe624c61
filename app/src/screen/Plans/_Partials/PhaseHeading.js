import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import {Text} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatShortDate} from '../../../utils/format';
import {joined} from '../../../utils/planWords';

/** A span of `phaseSpans`, with its dates and advice. */
export default function PhaseHeading({phase}) {
  const {t} = useTranslation('plans');
  const {index, title, weeks, from, until, advice} = phase;
  return (
    <View style={layout.tight}>
      <View>
        <Text heading={3} variant="subheading">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {joined([
            t('phases.numbered', {number: index + 1}),
            t('weeks', {count: weeks}),
            t('dates', {
              from: formatShortDate(from),
              until: formatShortDate(until),
            }),
          ])}
        </Text>
      </View>
      {advice ? <Text variant="caption">{advice}</Text> : null}
    </View>
  );
}
