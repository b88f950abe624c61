import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {percentPlayed, totalSeconds} from '#domain/courses/progress.js';
import {colors, layout, radius, sizes, space} from '../../assets/styles';
import {Card, Icon, List, Text} from '../../components';
import {usePagedRows, useRecord} from '../../hook/data';
import useIsCramped from '../../hook/useIsCramped';
import {useTranslation} from '../../hook/useTranslation';
import {cacheCourse, useCoursesInfiniteQuery} from '../../services/academy';

const FIELD_ICONS = {
  sports: 'run-fast',
  'post-surgical': 'bandage',
  neuro: 'brain',
  paediatric: 'human-child',
  postpartum: 'mother-heart',
  other: 'school-outline',
};

function Played({percent}) {
  const {t} = useTranslation('courses');
  const isFinished = percent === 100;
  return (
    <View style={layout.row}>
      <View style={styles.track}>
        <View
          style={[
            styles.played,
            isFinished && styles.finished,
            {width: `${percent}%`},
          ]}
        />
      </View>
      <Text variant="label" tone={isFinished ? 'success' : 'info'}>
        {isFinished ? t('finished') : t('played', {percent})}
      </Text>
    </View>
  );
}

const CourseCard = memo(({course}) => {
  const {t} = useTranslation('courses');
  const navigation = useNavigation();
  const progress = useRecord('courseProgress', course.id);
  const {id, field, title, expert, lessons} = course;
  const isCramped = useIsCramped();
  const dispatch = useDispatch();

  function openCourse() {
    dispatch(cacheCourse(course));
    navigation.navigate('CourseDetail', {courseId: id});
  }

  return (
    <Card onPress={openCourse}>
      <View style={[styles.summary, !isCramped && styles.sideBySide]}>
        <View style={[layout.centered, layout.onBlue, styles.cover]}>
          <Icon name={FIELD_ICONS[field]} tone="inverse" size={space.lg} />
        </View>
        <View style={layout.shrink}>
          <Text variant="label" tone="info">
            {t(`fields.${field}`)}
          </Text>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted">
            {expert.name}
          </Text>
          <Text variant="caption" tone="muted">
            {t('length', {
              count: lessons.length,
              minutes: Math.ceil(totalSeconds(lessons) / 60),
            })}
          </Text>
        </View>
      </View>
      {progress && <Played percent={percentPlayed(progress, lessons)} />}
    </Card>
  );
});

const renderCourse = ({item}) => <CourseCard course={item} />;

/** The courses that match `filter`, newest first. */
export default function CourseCards({filter, ...listProps}) {
  const rows = usePagedRows(useCoursesInfiniteQuery(filter));
  return <List cards renderItem={renderCourse} {...rows} {...listProps} />;
}

const styles = StyleSheet.create({
  summary: {gap: space.inset},
  sideBySide: {flexDirection: 'row'},
  cover: {
    width: sizes.dateBlock,
    height: sizes.dateBlock,
    borderRadius: radius.button,
  },
  track: {
    flex: 1,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.band,
    overflow: 'hidden',
  },
  played: {height: '100%', backgroundColor: colors.primary},
  finished: {backgroundColor: colors.green},
});
