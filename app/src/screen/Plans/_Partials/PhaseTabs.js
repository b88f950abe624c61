import times from 'lodash/times';
import {StyleSheet} from 'react-native';
import {space} from '../../../assets/styles';
import {Chips} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';

export default function PhaseTabs({count, value, onChange}) {
  const {t} = useTranslation('plans');
  return (
    <Chips
      scroll
      label={t('phases.title')}
      options={times(count, (index) => ({
        value: index,
        label: t('phases.numbered', {number: index + 1}),
      }))}
      {...{value, onChange}}
      style={styles.tabs}
    />
  );
}

const styles = StyleSheet.create({tabs: {paddingTop: space.sm}});
