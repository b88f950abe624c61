import {View} from 'react-native';
import {layout, sizes} from '../../assets/styles';
import {Avatar, Screen, Section, Text} from '../../components';
import {useTranslation} from '../../hook/useTranslation';
import {useExpertQuery} from '../../services/academy';
import HostedActivities from '../Activities/HostedActivities';
import CourseCards from '../Courses/CourseCards';
import FollowButton from './_Partials/FollowButton';

function Introduction({expert}) {
  const {t} = useTranslation('experts');
  return (
    <>
      <View style={[layout.padded, layout.loose]}>
        <View style={layout.row}>
          <Avatar name={expert.name} size={sizes.dateBlock} />
          <View style={layout.fill}>
            <Text heading={2} variant="heading">
              {expert.name}
            </Text>
            {expert.title ? <Text tone="muted">{expert.title}</Text> : null}
          </View>
        </View>
        {expert.bio ? <Text>{expert.bio}</Text> : null}
        <FollowButton expert={expert} />
      </View>
      <HostedActivities hostId={expert.id} />
      <Section title={t('academy.courses')} />
    </>
  );
}

export default function ExpertDetail({route}) {
  const {t} = useTranslation('experts');
  const {expertId} = route.params;
  const {currentData: expert, error, refetch} = useExpertQuery(expertId);
  return (
    <Screen
      noTyping
      title={t('title')}
      scroll={false}
      loading={!expert && !error}
      error={expert ? undefined : error}
      onRetry={refetch}
    >
      {expert && (
        <CourseCards
          filter={{expertId}}
          header={<Introduction expert={expert} />}
          empty={{title: t('noCourses.title'), message: t('noCourses.message')}}
        />
      )}
    </Screen>
  );
}
