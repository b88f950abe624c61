import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, space} from '../../assets/styles';
import {Avatar, List, Row} from '../../components';
import {usePagedRows} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useExpertsInfiniteQuery} from '../../services/academy';
import FollowButton from './_Partials/FollowButton';

const ExpertRow = memo(({expert}) => {
  const {t} = useTranslation('experts');
  const navigation = useNavigation();
  const courses = t('courseCount', {count: expert.courseCount});
  return (
    <View style={styles.line}>
      <View style={styles.person}>
        <Row
          left={<Avatar name={expert.name} />}
          title={expert.name}
          subtitle={[expert.title, courses].filter(Boolean).join('\n')}
          ruled={false}
          chevron={false}
          onPress={() =>
            navigation.navigate('ExpertDetail', {expertId: expert.id})
          }
        />
      </View>
      <FollowButton compact expert={expert} style={styles.follow} />
    </View>
  );
});

const renderExpert = ({item}) => <ExpertRow expert={item} />;

export default function ExpertList() {
  const {t} = useTranslation('experts');
  const rows = usePagedRows(useExpertsInfiniteQuery());
  return (
    <List
      {...rows}
      renderItem={renderExpert}
      empty={{
        icon: 'account-star-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: space.md,
    borderBottomWidth: sizes.rule,
    borderBottomColor: colors.band,
  },
  // On a narrow screen, or with large text, the button goes under the name.
  person: {flexGrow: 1, flexShrink: 1, flexBasis: 2 * sizes.ring},
  follow: {minWidth: sizes.thumbnail - space.sm, marginBottom: space.sm},
});
