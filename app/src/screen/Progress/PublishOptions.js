import xor from 'lodash/xor';
import {useMemo} from 'react';
import {View} from 'react-native';
import {effectOf} from '#domain/care/effect.js';
import {isItemHeld, openHolds} from '#domain/care/index.js';
import {itemsToStop} from '#domain/plans/changeover.js';
import {layout} from '../../assets/styles';
import {Checkbox} from '../../components';
import {useCareFacts} from '../../hook/useCareChange';
import {useTranslation} from '../../hook/useTranslation';
import {heldName, sidedName} from '../../utils/careWords';

function holdsOn(patient, plan, today, plans) {
  if (openHolds(patient.care).length === 0) return [];
  const {holds} = effectOf(patient, {kind: 'publish', plan}, today, plans);
  return holds.filter(({planIds}) => planIds.includes(plan.id));
}

function choicesFor(patient, plan, today, plans) {
  const {care} = patient;
  return {
    stops: itemsToStop(care, plans, plan, today).filter(
      ({item}) => !isItemHeld(care, item, today),
    ),
    holds: holdsOn(patient, plan, today, plans),
  };
}

/** What publishing can also do. `value` is the request's `{stop, release}`. */
export default function PublishOptions({patient, draft, value, onChange}) {
  const {t} = useTranslation('care', {keyPrefix: 'options'});
  const {today, plans} = useCareFacts(patient);
  const {stops = [], holds = []} = useMemo(
    () => (plans ? choicesFor(patient, draft, today, plans) : {}),
    [patient, draft, today, plans],
  );
  if (stops.length + holds.length === 0) return null;
  const toggle = (list, id) => ({
    value: value[list].includes(id),
    onChange: () => onChange({...value, [list]: xor(value[list], [id])}),
  });
  return (
    <View style={layout.stack}>
      {stops.map(({item, kind}) => (
        <Checkbox
          key={item.id}
          label={t('stop', {name: sidedName(item)})}
          hint={t(kind)}
          {...toggle('stop', item.id)}
        />
      ))}
      {holds.map((hold) => (
        <Checkbox
          key={hold.id}
          label={t('release', {name: heldName(hold)})}
          hint={t('releaseHint')}
          {...toggle('release', hold.id)}
        />
      ))}
    </View>
  );
}
