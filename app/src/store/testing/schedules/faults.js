// What can go wrong around a phone.
const DAY_MS = 86_400_000;

export const wordsOf = (text) => text.split(' ').filter(Boolean);

const noNetwork = () => Promise.reject(new TypeError('No network.'));
const serverFault = () =>
  Response.json({error: {code: 'internal', message: 'Fault.'}}, {status: 500});

/** Hangs until the schedule lets it through or breaks it, or the app gives up. */
const stall = ({run, signal}) =>
  new Promise((resume, reject) => {
    const breakOff = () => reject(new TypeError('Stalled.'));
    run.stalls.push({resume, breakOff});
    signal.addEventListener('abort', breakOff);
  });

export const FAULTS = {
  none: (send) => send(),
  dropped: noNetwork,
  answerLost: (send) => send().then(noNetwork),
  faultBefore: serverFault,
  faultAfter: (send) => send().then(serverFault),
  stalled: (send, scene) => stall(scene).then(send),
  async answerStalled(send, scene) {
    const response = await send();
    await stall(scene);
    return response;
  },
  deliveredLate(send, {run}) {
    run.late.push(send);
    return noNetwork();
  },
  killedAwaitingAnswer: (send, {phone}) =>
    send().then(() => {
      phone.kill();
      return noNetwork();
    }),
};

const isRead = ({method}) => method.startsWith('get');

export const TROUBLE = {
  troubleAhead({run, phone, step}) {
    const faults = [...step.faults];
    phone.network = async (url, {signal, ...options}) =>
      FAULTS[faults.shift() ?? 'none'](() => fetch(url, options), {
        run,
        phone,
        signal,
      });
  },
  goOffline: ({phone}) => phone.cutNetwork(),
  endStalls({run, step}) {
    for (const {resume, breakOff} of run.stalls.splice(0)) {
      (step.pick % 2 ? breakOff : resume)();
    }
  },
  deliverLate: ({run}) => Promise.all(run.late.splice(0).map((send) => send())),
  killWhileWriting({phone, step}) {
    let left = step.pick;
    phone.beforeStorage = (call) => {
      if (!isRead(call) && left-- === 0) phone.kill();
    };
  },
  /** The next few writes fail, or the next few reads. */
  diskFails({run, phone, step}) {
    let left = 1 + 2 * step.pick;
    run.hadDiskFault.add(phone);
    phone.beforeStorage = (call) => {
      if (isRead(call) === step.isOther && left-- > 0) {
        throw new Error('The disk fails.');
      }
    };
  },
  clockGoesWrong({run, step}) {
    run.skews[step.phone] = (step.isOther ? -1 : 1) * step.pick * DAY_MS;
  },
  restart: ({phone}) => phone.restart(),
  revoke: ({run, phone}) => run.bench.revoke(phone),
};

export function heal(phone) {
  phone.restoreNetwork();
  phone.beforeStorage = () => {};
}
