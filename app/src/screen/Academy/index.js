import {Screen, Segments} from '../../components';
import useAcademyBadge from '../../hook/badges/useAcademyBadge';
import {useTranslation} from '../../hook/useTranslation';
import ActivityList from '../Activities/ActivityList';
import CourseList from '../Courses/CourseList';
import ExpertList from '../Experts/ExpertList';

const LISTS = {
  activities: ActivityList,
  courses: CourseList,
  experts: ExpertList,
};

export default function Academy({navigation, route}) {
  const {t} = useTranslation();
  const hasNews = useAcademyBadge();
  const segment = route.params?.segment ?? 'activities';
  const Content = LISTS[segment];
  return (
    <Screen
      title={t('tabs.Academy')}
      scroll={false}
      action={{
        title: t('learning:open'),
        onPress: () => navigation.navigate('LearningRecord'),
      }}
    >
      <Segments
        label={t('tabs.Academy')}
        value={segment}
        onChange={(chosen) => navigation.setParams({segment: chosen})}
        options={Object.keys(LISTS).map((value) => ({
          value,
          label: t(`academy.${value}`),
          dot: value === 'activities' && hasNews ? t('tabs.news') : undefined,
        }))}
      />
      <Content />
    </Screen>
  );
}
