import {useActionSheet} from '../components';
import {useIsOnline} from './data';
import useOpenDocument from './useOpenDocument';
import {useTranslation} from './useTranslation';

const FORMS = [
  {key: 'handout.print', icon: 'printer-outline', query: {}},
  {key: 'handout.large', icon: 'format-size', query: {print: 'large'}},
  {
    key: 'handout.ticks',
    icon: 'checkbox-marked-outline',
    query: {sheet: 'ticks'},
  },
];

/** `actionsFor(plan)` gives an action sheet's ways to print it. A plan with phases asks which. */
export default function useHandoutActions() {
  const {t} = useTranslation('exercises');
  const isOnline = useIsOnline();
  const openDocument = useOpenDocument();
  const showActions = useActionSheet();

  function open({id}, query) {
    const search = Object.entries(query).map((pair) => pair.join('='));
    openDocument(
      `/plans/${id}/handout${search.length ? '?' : ''}${search.join('&')}`,
    );
  }

  function print(plan, query) {
    if (!(plan.phases?.length > 1)) return open(plan, query);
    showActions({
      title: t('handout.whichPhase'),
      actions: [
        {
          title: t('handout.currentPhase'),
          icon: 'calendar-today',
          onPress: () => open(plan, query),
        },
        ...plan.phases.map(({title}, index) => ({
          title: `${index + 1}. ${title}`,
          icon: 'file-outline',
          onPress: () => open(plan, {...query, phase: index + 1}),
        })),
      ],
    });
  }

  return (plan) =>
    FORMS.map(({key, icon, query}) => ({
      title: t(key),
      icon,
      disabledReason: !isOnline && t('needsConnection'),
      onPress: () => print(plan, query),
    }));
}
