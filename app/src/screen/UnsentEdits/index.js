import {List, Screen} from '../../components';
import {useRefresh, useUnsentEdits} from '../../hook/data';
import {useTranslation} from '../../hook/useTranslation';
import {heldByRefusals} from '../../store/outbox/relations';
import ConflictCard from './_Partials/ConflictCard';
import RefusedCard from './_Partials/RefusedCard';
import WaitingCard from './_Partials/WaitingCard';

export default function UnsentEdits() {
  const {t} = useTranslation('offline');
  const {onRefresh} = useRefresh();
  const edits = useUnsentEdits();
  const refused = edits.filter(({state}) => state === 'refused');
  const waiting = edits.filter(({state}) => state === 'waiting');
  const held = heldByRefusals(edits);

  function renderEdit({item: edit}) {
    if (edit.state === 'waiting') {
      return <WaitingCard edit={edit} isHeld={held.has(edit)} />;
    }
    if (edit.error.current) return <ConflictCard edit={edit} />;
    return <RefusedCard edit={edit} />;
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      action={
        waiting.length > held.size && {title: t('sendNow'), onPress: onRefresh}
      }
    >
      <List
        cards
        sections={[
          {title: t('needYou'), data: refused},
          {title: t('waiting'), data: waiting},
        ]}
        renderItem={renderEdit}
        onRefresh={onRefresh}
        empty={{
          icon: 'cloud-check-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </Screen>
  );
}
