import sum from 'lodash/sum';
import {useDeferredValue, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../../assets/styles';
import {Chip} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import FollowUpSection from '../../FollowUps/FollowUpSection';
import OutcomesSection from '../../FollowUps/Outcomes/OutcomesSection';
import RecentHistorySection from '../../History/RecentHistorySection';
import PlanSection from '../../Plans/PlanSection';
import ProgressSection from '../../Progress/ProgressSection';
import Details from './Details';
import Photos from './Photos';

const CHAPTERS = [
  ['sessions', ProgressSection],
  ['outcomes', OutcomesSection],
  ['plan', PlanSection],
  ['followUp', FollowUpSection],
  ['notes', Details],
  ['photos', Photos],
  ['history', RecentHistorySection],
];

/** The profile's long part, with shortcuts into it. `children` come above it. */
export default function Chapters({patient, scrollRef, children}) {
  const {t} = useTranslation('patients', {keyPrefix: 'chapters'});
  // What is on screen is drawn first, so that the tap is answered at once.
  const drawn = useDeferredValue(CHAPTERS.length, 1);
  const heights = useRef([]);
  const measure =
    (index) =>
    ({nativeEvent}) => {
      heights.current[index] = nativeEvent.layout.height;
    };
  const goTo = (index) =>
    scrollRef.current.scrollTo({y: sum(heights.current.slice(0, index + 1))});

  return (
    <>
      <View onLayout={measure(0)}>
        {children}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.shortcuts}
        >
          {CHAPTERS.map(
            ([name], index) =>
              index > 0 && (
                <Chip
                  key={name}
                  title={t(name)}
                  label={t('goTo', {chapter: t(name)})}
                  onPress={() => goTo(index)}
                />
              ),
          )}
        </ScrollView>
      </View>
      {CHAPTERS.slice(0, drawn).map(([name, Chapter], index) => (
        <View key={name} onLayout={measure(index + 1)}>
          <Chapter patient={patient} patientId={patient.id} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: {
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
});
