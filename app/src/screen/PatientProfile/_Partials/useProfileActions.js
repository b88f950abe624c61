import pick from 'lodash/pick';
import {ALL_ELECTROTHERAPY} from '#domain/care/index.js';
import {allowedActions, likeliestAction} from '#domain/patients/actions.js';
import {
  useActionSheet,
  useCallPatient,
  useConfirm,
  useToast,
} from '../../../components';
import useOpenDocument from '../../../hook/useOpenDocument';
import usePatientAction from '../../../hook/usePatientAction';
import useServerAccess from '../../../hook/useServerAccess';
import {useTranslation} from '../../../hook/useTranslation';
import {useDeletePatientMutation} from '../../../services/patients';
import usePrintHandout from '../../Paper/usePrintHandout';
import useSetOnPaper from '../../Paper/useSetOnPaper';
import useAskAboutPhase from './useAskAboutPhase';

const CONTACT = ['message', 'phone', 'call', 'remind'];
const GROUPS = {
  treatment: [
    'followUp',
    'newPlan',
    'handout',
    'paperWeek',
    'hold',
    'holdItem',
  ],
  course: ['resume', 'pause', 'discharge', 'readmit'],
};
const RARE = [
  'edit',
  'invite',
  'paper',
  'exportRecord',
  'exportWithPhotos',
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
  const askAboutPhase = useAskAboutPhase(patient, today);
  const {whyNotOnline, whyNotVerified} = useServerAccess();
  const resume = usePatientAction(patient, 'resume', {
    context: summary.status === 'paused' ? undefined : 'planned',
    changesSchedule: true,
    onDone: () => askAboutPhase({kind: 'resume'}),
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
    resume: online(resume, 'play-circle-outline'),
    readmit: online(readmit, 'account-reactivate-outline'),
    deceased: {
      ...online(death, 'candle'),
      onPress: () => death.run({deceased: !patient.deceased}),
    },
    remove: {...online(deletion, 'trash-can-outline'), destructive: true},
    review: {
      ...online(review),
      disabledReason: whyNotVerified,
      onPress: () =>
        review.run({reviewedContraindications: patient.contraindications}),
    },
  };
}

/** The actions that open another screen, or another app. */
function useScreenActions({patient, today, navigation}) {
  const {t} = useTranslation('patients', {keyPrefix: 'actions'});
  const {whyNotOnline, whyNotVerified} = useServerAccess();
  const openDocument = useOpenDocument();
  const callPatient = useCallPatient(patient);
  const setOnPaper = useSetOnPaper(patient, today);
  const printHandout = usePrintHandout(patient, today);
  const opens = (words, icon, screen, {params, disabledReason, pop} = {}) => ({
    title: t(words),
    icon,
    disabledReason,
    onPress: () =>
      navigation.navigate(screen, {patientId: patient.id, ...params}, {pop}),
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
    // Back to a form that is already open under the profile.
    followUp: opens('followUp', 'clipboard-text-outline', 'FollowUpForm', {
      pop: true,
    }),
    hold: opens('hold', 'flash-off', 'HoldTreatment', {
      params: {target: ALL_ELECTROTHERAPY},
    }),
    holdItem: opens('holdItem', 'hand-back-left-outline', 'HoldTreatment'),
    paperWeek: opens(
      'paperWeek',
      'checkbox-multiple-marked-outline',
      'PaperWeek',
    ),
    handout: {
      title: t('handout'),
      icon: 'printer-outline',
      disabledReason: whyNotOnline,
      onPress: printHandout,
    },
    paper: {
      title: t(patient.onPaper ? 'offPaper' : 'onPaper'),
      icon: 'file-document-outline',
      onPress: () => setOnPaper(!patient.onPaper),
    },
    newPlan: opens('newPlan', 'clipboard-plus-outline', 'PlanEditor'),
    message: opens('message', 'message-outline', 'Conversation'),
    call: opens('call', 'video-outline', 'Conversation', {
      params: {call: true},
      disabledReason: whyNotVerified,
    }),
    phone: callPatient && {
      title: t('phone'),
      icon: 'phone-outline',
      onPress: callPatient,
    },
    remind: opens('remind', 'bell-outline', 'SendReminder'),
    invite: opens(
      patient.linkedAppUserId ? 'inviteAgain' : 'invite',
      'link-variant',
      'InvitePatient',
      {
        disabledReason: patient.invite ? undefined : whyNotVerified,
      },
    ),
    pause: opens(pauseWords, 'pause-circle-outline', 'PausePatient', {
      disabledReason: whyNotOnline,
    }),
    discharge: opens('discharge', 'exit-to-app', 'DischargePatient', {
      disabledReason: whyNotOnline,
    }),
  };
}

/** Each action that the patient's state allows, the one most likely wanted, and the sheet of the others. */
export default function useProfileActions(thisCase) {
  const {t} = useTranslation('patients', {keyPrefix: 'actions'});
  const showActions = useActionSheet();
  const every = {...useScreenActions(thisCase), ...useServerActions(thisCase)};
  const actions = pick(every, allowedActions(thisCase));
  const canInvite = !every.invite.disabledReason;
  const main = actions[likeliestAction(thisCase, {canInvite})];
  const title = thisCase.patient.name;
  const named = (names) => names.map((name) => actions[name]);
  const more = {
    title: t('more'),
    subtitle: t('moreHint'),
    icon: 'dots-horizontal',
    onPress: () => showActions({title, actions: named(RARE)}),
  };
  const groups = Object.entries(GROUPS).map(([key, names]) => ({
    title: t(`groups.${key}`),
    actions: named(names),
  }));
  return {
    actions,
    main,
    sheet: {title, tiles: named(CONTACT), groups, actions: [more]},
  };
}
