import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {FIELDS_OF_PRACTICE} from '#domain/fields.js';
import {space} from '../../assets/styles';
import {Chips} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import CourseCards from './CourseCards';

const EVERY_FIELD = 'all';

export default function CourseList() {
  const {t} = useTranslation('courses');
  const [field, setField] = useState(EVERY_FIELD);
  const isFiltered = field !== EVERY_FIELD;
  return (
    <>
      <Chips
        scroll
        style={styles.filter}
        label={t('filter')}
        value={field}
        onChange={setField}
        options={[
          {value: EVERY_FIELD, label: t('everyField')},
          ...FIELDS_OF_PRACTICE.map((value) => ({
            value,
            label: t(`fields.${value}`),
          })),
        ]}
      />
      <CourseCards
        filter={isFiltered ? {field} : {}}
        empty={{
          icon: 'school-outline',
          title: t(isFiltered ? 'empty.inField' : 'empty.title'),
          message: t('empty.message'),
          action: isFiltered && {
            title: t('empty.showAll'),
            variant: 'outline',
            onPress: () => setField(EVERY_FIELD),
          },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({filter: {paddingTop: space.sm}});
