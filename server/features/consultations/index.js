import {endAbandonedCalls} from './call-store.js';
import {
  asChatImage,
  chatEvents,
  chatRoutes,
  isChatImageOfReader,
} from './chat.js';
import {loadConversations} from './conversations.js';
import {
  expireRequests,
  followNewAccount,
  settleAll,
  settleWithPatient,
} from './lifecycle.js';
import {consultationRoutes} from './routes.js';
import {callEvents, callRoutes} from './signalling.js';

export default {
  routes: [...consultationRoutes, ...chatRoutes, ...callRoutes],
  socketEvents: {...chatEvents, ...callEvents},
  synced: {conversation: loadConversations},
  jobs: [expireRequests, endAbandonedCalls],
  listeners: {
    'patient-linked': followNewAccount,
    'patient-discharged': settleWithPatient,
    'patient-unlinked': settleWithPatient,
    'contact-ended': settleAll,
  },
  mayReadFile: isChatImageOfReader,
  fileUse: asChatImage,
};
