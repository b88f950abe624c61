import {email as emailField} from '#domain/accounts/schemas.js';
import {transact} from '../../base/requests/context.js';
import {OperatorError} from '../../base/core/operator-error.js';
import {parseOrRefuse} from '../../base/core/input.js';
import {
  ACCOUNT,
  accountNamed,
  inTherapyWords,
  madeUpPassword,
  operatorCommands,
} from './operator-commands.js';
import {createAccount, findAccount} from './store.js';

async function addReviewer({services}, typed) {
  const email = parseOrRefuse(emailField, typed);
  if (await findAccount(services.db, 'email', email)) {
    throw new OperatorError(`${email} has an account already.`);
  }
  const {password, passwordHash} = await madeUpPassword();
  await transact(services, {}, (ctx) =>
    createAccount(ctx, {role: 'reviewer', email, passwordHash}),
  );
  console.log(`Added ${email}. Password: ${password}`);
}

async function listTherapists({reviewer}, {status = ''}) {
  const therapists = await reviewer.list(
    `/review/therapists?${new URLSearchParams({status, limit: 500})}`,
  );
  if (!therapists.length) return console.log('No therapists.');
  console.table(
    therapists.map((therapist) => ({
      account: therapist.email ?? therapist.phone,
      name: therapist.name,
      licence: therapist.licenceNo,
      status: therapist.suspendedAt ? 'suspended' : therapist.status,
    })),
  );
}

const decide =
  (status) =>
  async ({services, reviewer}, name, {reason}) => {
    const {id} = await accountNamed(services.db, name);
    const {patientsInTherapy} = await reviewer.post(
      `/review/therapists/${id}/status`,
      {status, reason},
    );
    console.log(`${name} is ${status}.`);
    if (status === 'rejected') console.log(inTherapyWords(patientsInTherapy));
  };

export function commands(program, onDatabase) {
  program
    .command('reviewer')
    .description('Manage reviewers')
    .command('add')
    .description('Add a reviewer, and print their password')
    .argument('<email>')
    .action(onDatabase(addReviewer));
  operatorCommands(program, onDatabase);

  const therapist = program
    .command('therapist')
    .description("Review therapists' credentials");
  therapist
    .command('list')
    .description('List therapists')
    .option('--status <status>', 'pending, verified or rejected')
    .action(onDatabase(listTherapists));
  therapist
    .command('verify')
    .description('Accept the credentials')
    .argument(...ACCOUNT)
    .action(onDatabase(decide('verified')));
  therapist
    .command('reject')
    .description('Refuse the credentials')
    .argument(...ACCOUNT)
    .requiredOption('--reason <text>', 'what the therapist will read')
    .action(onDatabase(decide('rejected')));
}
