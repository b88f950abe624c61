import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {doseInBrief} from '#domain/plans/dose.js';
import {fold} from '#domain/search.js';
import {Button, List, Row, Screen} from '../../components';
import Figure from '../../components/Figure';
import {useRecords} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';

export default function OwnExercises({navigation}) {
  const {t} = useTranslation('exercises');
  const exercises = sortBy(useRecords('exercise'), ({name}) => fold(name));
  const [saved, remembered] = partition(exercises, 'isSaved');
  const open = (exerciseId) => navigation.navigate('OwnExercise', {exerciseId});
  return (
    <Screen
      scroll={false}
      title={t('own.title')}
      footer={
        <Button icon="plus" title={t('own.new')} onPress={() => open()} />
      }
    >
      <List
        sections={[
          {key: 'saved', data: saved},
          {key: 'remembered', title: t('own.remembered'), data: remembered},
        ]}
        renderItem={({item}) => (
          <Row
            left={<Figure item={item} />}
            title={item.name}
            subtitle={doseInBrief({...item, type: 'exercise'})}
            onPress={() => open(item.id)}
          />
        )}
        empty={{
          icon: 'human-handsup',
          title: t('own.noneTitle'),
          message: t('own.noneMessage'),
        }}
      />
    </Screen>
  );
}
