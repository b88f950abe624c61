import {useRef, useState} from 'react';
import {View} from 'react-native';
import {
  isWatched,
  lessonToOpen,
  positionIn,
  resumeAt,
  watchedCount,
} from '#domain/courses/progress.js';
import {layout} from '../../assets/styles';
import {
  Avatar,
  Row,
  Screen,
  Section,
  Text,
  VideoPlayer,
} from '../../components';
import {useHasSynced, useIsOnline} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {useCourseQuery} from '../../services/academy';
import {formatDuration} from '../../utils/format';
import useCourseProgress from './_Partials/useCourseProgress';

function LessonRow({lessons, index, progress, isOpen, onPress}) {
  const {t} = useTranslation('courses');
  const position = positionIn(progress, index);
  const watched = isWatched(progress, lessons, index);
  const stopped =
    position > 0 && t('stoppedAt', {time: formatDuration(position)});
  const idleIcon = watched ? 'check-circle-outline' : 'play-circle-outline';
  return (
    <Row
      aria-current={isOpen}
      icon={isOpen ? 'play-circle' : idleIcon}
      tone={isOpen ? 'info' : 'default'}
      title={t('lessonTitle', {number: index + 1, title: lessons[index].title})}
      subtitle={watched ? t('watched') : stopped}
      value={formatDuration(lessons[index].seconds)}
      chevron={false}
      onPress={onPress}
    />
  );
}

function Lessons({course, navigation, onChoose}) {
  const {t} = useTranslation('courses');
  const {lessons, expert} = course;
  const {progress, savePosition} = useCourseProgress(course);
  const [chosen, choose] = useState(() => ({
    index: lessonToOpen(progress, lessons),
    plays: false,
  }));
  const index = Math.min(chosen.index, lessons.length - 1);
  return (
    <>
      <VideoPlayer
        key={index}
        url={lessons[index].videoUrl}
        label={lessons[index].title}
        startAt={resumeAt(progress, lessons, index)}
        autoPlay={chosen.plays}
        onPosition={(seconds) => savePosition(index, seconds)}
        onEnd={() => savePosition(index, lessons[index].seconds)}
      />
      <View style={[layout.padded, layout.tight]}>
        <Text variant="label" tone="info">
          {t(`fields.${course.field}`)}
        </Text>
        <Text heading={2} variant="heading">
          {course.title}
        </Text>
        {course.summary ? <Text tone="muted">{course.summary}</Text> : null}
      </View>
      <Section
        flush
        title={t('lessons', {
          watched: watchedCount(progress, lessons),
          count: lessons.length,
        })}
      >
        {lessons.map((_, each) => (
          <LessonRow
            key={each}
            {...{lessons, progress}}
            index={each}
            isOpen={each === index}
            onPress={() => {
              choose({index: each, plays: true});
              onChoose();
            }}
          />
        ))}
      </Section>
      <Section flush title={t('taughtBy')}>
        <Row
          left={<Avatar name={expert.name} />}
          title={expert.name}
          subtitle={expert.title}
          onPress={() =>
            navigation.navigate('ExpertDetail', {expertId: expert.id})
          }
        />
      </Section>
    </>
  );
}

export default function CourseDetail({navigation, route}) {
  const {t} = useTranslation('courses');
  const {
    currentData: course,
    error,
    refetch,
  } = useCourseQuery(route.params.courseId);
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  const scrollRef = useRef(null);
  const showPlayer = () => scrollRef.current?.scrollTo({y: 0});
  const failure = course && error?.status !== 404 ? undefined : error;
  return (
    <Screen
      title={t('title')}
      // On a new phone, the position that another device left is still on its way.
      loading={!failure && (!course || (isOnline && !hasSynced))}
      error={failure}
      onRetry={refetch}
      scrollRef={scrollRef}
    >
      {course && (
        <Lessons
          key={course.id}
          course={course}
          navigation={navigation}
          onChoose={showPlayer}
        />
      )}
    </Screen>
  );
}
