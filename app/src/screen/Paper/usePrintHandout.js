import {phaseOn} from '#domain/care/index.js';
import {nextMilestone} from '#domain/patients/plan-milestone.js';
import {useActionSheet} from '../../components';
import useOpenDocument from '../../hook/useOpenDocument';
import {useTranslation} from '../../hook/useTranslation';
import {formatDay} from '../../utils/format';

/** Prints the active plan. Where another phase follows, it asks which. */
export default function usePrintHandout({care}, today) {
  const {t} = useTranslation('care', {keyPrefix: 'paper'});
  const openDocument = useOpenDocument();
  const showActions = useActionSheet();
  const choiceOf = ({planId, number, title, firstDay, lastDay}) => ({
    title: t('phase', {number, title}),
    subtitle: t('dates', {
      from: formatDay(firstDay),
      until: formatDay(lastDay),
    }),
    icon: 'printer-outline',
    onPress: () => openDocument(`/plans/${planId}/handout?phase=${number}`),
  });
  return () => {
    const {planId, phase: coming} = nextMilestone(care, today);
    if (!coming) return openDocument(`/plans/${planId}/handout`);
    showActions({
      title: t('whichHandout'),
      actions: [phaseOn(care, today), coming].map(choiceOf),
    });
  };
}
