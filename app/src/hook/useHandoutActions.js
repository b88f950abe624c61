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

/** `actionsFor(plan, index)` gives an action sheet's ways to print that phase of it. */
export default function useHandoutActions() {
  const {t} = useTranslation('exercises');
  const isOnline = useIsOnline();
  const openDocument = useOpenDocument();

  function open({id}, query) {
    const search = Object.entries(query).map((pair) => pair.join('='));
    openDocument(`/plans/${id}/handout?${search.join('&')}`);
  }

  return (plan, index) =>
    FORMS.map(({key, icon, query}) => ({
      title: t(key),
      icon,
      disabledReason: !isOnline && t('needsConnection'),
      onPress: () => open(plan, {...query, phase: index + 1}),
    }));
}
