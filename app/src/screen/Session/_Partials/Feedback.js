import {Badge, Section, TextField} from '../../../components';
import {useTranslation} from '../../../hook/useTranslation';
import {formatRecent} from '../../../utils/format';

const LOOKS = {
  draft: {icon: 'pencil-outline'},
  waiting: {icon: 'clock-outline', tone: 'warning'},
  refused: {icon: 'alert-outline', tone: 'danger'},
  sent: {icon: 'check', tone: 'success'},
};

export default function Feedback({form, isDirty, unsent, sentAt}) {
  const {t} = useTranslation('progress');
  const unsentState = unsent === 'sent' ? null : unsent;
  const state = isDirty ? 'draft' : (unsentState ?? (sentAt && 'sent'));
  return (
    <Section title={t('feedback.title')}>
      <TextField
        multiline
        control={form.control}
        name="feedback"
        label={t('feedback.label')}
        hint={t('feedback.hint')}
      />
      {state ? (
        <Badge
          {...LOOKS[state]}
          label={t(`feedback.${state}`, {time: sentAt && formatRecent(sentAt)})}
        />
      ) : null}
    </Section>
  );
}
