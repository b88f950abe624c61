import {
  ALL_ELECTROTHERAPY,
  canHoldElectrotherapy,
  comingPause,
  hasSessions,
} from '#domain/care/index.js';
import {useCallPatient, useConfirm, useToast} from '../../../components';
import useOpenDocument from '../../../hook/useOpenDocument';
import usePatientAction from '../../../hook/usePatientAction';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import {useDeletePatientMutation} from '../../../services/patients';
import useSetOnPaper from '../../Paper/useSetOnPaper';

const SHEET_ORDER = [
  'followUp',
  'message',
  'call',
  'phone',
  'remind',
  'newPlan',
  'hold',
  'holdItem',
  'paperWeek',
  'edit',
  'exportRecord',
  'exportWithPhotos',
  'invite',
  'paper',
  'resume',
  'pause',
  'discharge',
  'readmit',
  'deceased',
  'remove',
];

function useDeletion({patient, navigation}) {
  const {t} = useTranslation('patients', {keyPrefix: 'actions.delete'});
  const confirm = useConfirm();
  const toast = useToast();
  const [deletePatient] = useDeletePatientMutation();
  async function run() {
    const question = {
      title: t('question', {name: patient.name}),
      message: t('consequence'),
      confirmTitle: t('title'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const {error} = await deletePatient(patient.id);
    toast(error?.message ?? t('done'), error && {tone: 'danger'});
    if (!error) navigation.popToTop();
  }
  return {title: t('title'), run};
}

/** The actions that go straight to the server. */
function useServerActions(thisCase) {
  const {patient, summary, today} = thisCase;
  const {whyNotOnline, whyNotVerified} = useServerAccess();
  const resume = usePatientAction(patient, 'resume', {
    context: summary.status === 'paused' ? undefined : 'planned',
  });
  const readmit = usePatientAction(patient, 'readmit', {asksFirst: true});
  const review = usePatientAction(patient, 'review-contraindications');
  const death = usePatientAction(patient, 'deceased', {
    asksFirst: true,
    context: patient.deceased ? 'error' : undefined,
  });
  const deletion = useDeletion(thisCase);
  const online = ({run, ...button}, icon) => ({
    ...button,
    icon,
    disabledReason: whyNotOnline,
    onPress: () => run(),
  });
  return {
    resume:
      comingPause(patient.care, today) && online(resume, 'play-circle-outline'),
    readmit:
      summary.status === 'discharged' &&
      !patient.deceased &&
      online(readmit, 'account-reactivate-outline'),
    deceased: summary.status === 'discharged' && {
      ...online(death, 'candle'),
      onPress: () => death.run({deceased: !patient.deceased}),
    },
    remove: !patient.linkedAt &&
      !hasSessions(patient.care) && {
        ...online(deletion, 'trash-can-outline'),
        destructive: true,
      },
    review: {
      ...online(review),
      disabledReason: whyNotVerified,
      onPress: () =>
        review.run({reviewedContraindications: patient.contraindications}),
    },
  };
}

/** The actions that open another screen, or another app. */
function useScreenActions({patient, summary, today, navigation}) {
  const {t} = useTranslation('patients', {keyPrefix: 'actions'});
  const {whyNotOnline, whyNotVerified} = useServerAccess();
  const openDocument = useOpenDocument();
  const callPatient = useCallPatient(patient);
  const setOnPaper = useSetOnPaper(patient, today);
  const isLinked = Boolean(patient.linkedAppUserId);
  const isCurrent = summary.status !== 'discharged';
  const opens = (words, icon, screen, {params, disabledReason} = {}) => ({
    title: t(words),
    icon,
    disabledReason,
    onPress: () =>
      navigation.navigate(screen, {patientId: patient.id, ...params}),
  });
  const exporting = (words, icon, query = '') => ({
    title: t(words),
    icon,
    disabledReason: whyNotOnline,
    onPress: () => openDocument(`/patients/${patient.id}/export${query}`),
  });
  const pauseWords = patient.care.pauses.length > 0 ? 'pauses' : 'pause';
  return {
    edit: opens('edit', 'pencil-outline', 'PatientEdit'),
    exportRecord: exporting('export', 'download-outline'),
    exportWithPhotos: exporting(
      'exportWithPhotos',
      'folder-zip-outline',
      '?photos=true',
    ),
    followUp:
      !patient.deceased &&
      opens('followUp', 'clipboard-text-outline', 'FollowUpForm'),
    hold:
      canHoldElectrotherapy(patient.care, today) &&
      opens('hold', 'flash-off', 'HoldTreatment', {
        params: {target: ALL_ELECTROTHERAPY},
      }),
    holdItem:
      summary.activePlan &&
      opens('holdItem', 'hand-back-left-outline', 'HoldTreatment'),
    paperWeek:
      isCurrent &&
      patient.onPaper &&
      patient.care.plans.length > 0 &&
      opens('paperWeek', 'checkbox-multiple-marked-outline', 'PaperWeek'),
    paper: isCurrent && {
      title: t(patient.onPaper ? 'offPaper' : 'onPaper'),
      icon: 'file-document-outline',
      onPress: () => setOnPaper(!patient.onPaper),
    },
    newPlan:
      isCurrent && opens('newPlan', 'clipboard-plus-outline', 'PlanEditor'),
    message:
      patient.linkedAt &&
      !patient.deceased &&
      opens('message', 'message-outline', 'Conversation'),
    call:
      isLinked &&
      opens('call', 'video-outline', 'Conversation', {
        params: {call: true},
        disabledReason: whyNotVerified,
      }),
    phone: callPatient && {
      title: t('phone'),
      icon: 'phone-outline',
      onPress: callPatient,
    },
    remind: isLinked && opens('remind', 'bell-outline', 'SendReminder'),
    invite:
      isCurrent &&
      opens(
        isLinked ? 'inviteAgain' : 'invite',
        'link-variant',
        'InvitePatient',
        {
          disabledReason: patient.invite ? undefined : whyNotVerified,
        },
      ),
    pause:
      isCurrent &&
      opens(pauseWords, 'pause-circle-outline', 'PausePatient', {
        disabledReason: whyNotOnline,
      }),
    discharge:
      isCurrent &&
      opens('discharge', 'exit-to-app', 'DischargePatient', {
        disabledReason: whyNotOnline,
      }),
  };
}

function nextStep(actions, {patient, summary, awaitsLink}) {
  if (patient.deceased) return actions.exportRecord;
  if (actions.readmit) return actions.readmit;
  if (awaitsLink && !actions.invite.disabledReason) return actions.invite;
  return summary.activePlan ? actions.followUp : actions.newPlan;
}

/** Each action that the patient's state allows, and the one most likely wanted. */
export default function useProfileActions(thisCase) {
  const actions = {
    ...useScreenActions(thisCase),
    ...useServerActions(thisCase),
  };
  return {
    actions,
    main: nextStep(actions, thisCase),
    inSheet: SHEET_ORDER.map((name) => actions[name]),
  };
}
