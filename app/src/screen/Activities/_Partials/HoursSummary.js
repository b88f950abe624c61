import {StyleSheet, View} from 'react-native';
import {hoursByYear} from '#domain/activities/hours.js';
import {colors, layout, radius, sizes, space} from '../../../assets/styles';
import {Text} from '../../../components';
import {useRecords} from '../../../hook/data';
import {useTranslation} from '../../../hook/useTranslation';

export default function HoursSummary({timeZone}) {
  const {t} = useTranslation('activities');
  const years = hoursByYear(useRecords('myActivity'), timeZone);
  if (years.length === 0) return null;
  return (
    <View style={[layout.onBlue, styles.panel]}>
      {years.map(({year, hours, count}, index) => (
        <View
          accessible
          key={year}
          style={[layout.spread, styles.year, index > 0 && styles.earlier]}
        >
          <View style={layout.shrink}>
            <Text variant="strong" tone="inverse">
              {t('hours.inYear', {year})}
            </Text>
            <Text variant="caption" tone="inverse">
              {t('hours.activities', {count})}
            </Text>
          </View>
          <Text variant={index > 0 ? 'subheading' : 'title'} tone="inverse">
            {t('hours.count', {count: hours})}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: space.md, borderRadius: radius.card},
  year: {flexWrap: 'wrap', paddingVertical: space.inset},
  earlier: {borderTopWidth: sizes.rule, borderTopColor: colors.lightBlue},
});
