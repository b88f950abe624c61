import {randomBytes} from 'node:crypto';
import {email as emailField} from '#domain/accounts/schemas.js';
import {transact} from '../../base/requests/context.js';
import {OperatorError} from '../../base/core/operator-error.js';
import {parseOrRefuse} from '../../base/core/input.js';
import {hashPassword, replacePassword} from './passwords.js';
import {createAccount, findAccount} from './store.js';

// Made here rather than typed, so that no password stays in a shell's history.
async function madeUpPassword() {
  const password = randomBytes(12).toString('base64url');
  return {password, passwordHash: await hashPassword(password)};
}

async function accountNamed(db, name) {
  const account =
    (await findAccount(db, 'email', name.trim().toLowerCase())) ??
    (await findAccount(db, 'phone', name.replace(/[\s()-]/g, ''))) ??
    (await findAccount(db, 'id', name));
  if (!account) throw new OperatorError(`No account matches "${name}".`);
  return account;
}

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

async function resetPassword({services}, name) {
  const {id, email} = await accountNamed(services.db, name);
  if (!email) throw new OperatorError('This account signs in by SMS code.');
  const {password, passwordHash} = await madeUpPassword();
  await transact(services, {}, (ctx) => replacePassword(ctx, id, passwordHash));
  console.log(`${email} is signed out everywhere. Password: ${password}`);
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
      status: therapist.status,
    })),
  );
}

const decide =
  (status) =>
  async ({services, reviewer}, name, {reason}) => {
    const {id} = await accountNamed(services.db, name);
    await reviewer.post(`/review/therapists/${id}/status`, {status, reason});
    console.log(`${name} is ${status}.`);
  };

export function commands(program, onDatabase) {
  const account = 'an e-mail address, phone number or id';
  program
    .command('reviewer')
    .description('Manage reviewers')
    .command('add')
    .description('Add a reviewer, and print their password')
    .argument('<email>')
    .action(onDatabase(addReviewer));
  program
    .command('reset-password')
    .description('Give an account a new password, and print it')
    .argument('<account>', account)
    .action(onDatabase(resetPassword));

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
    .argument('<account>', account)
    .action(onDatabase(decide('verified')));
  therapist
    .command('reject')
    .description('Refuse the credentials')
    .argument('<account>', account)
    .requiredOption('--reason <text>', 'what the therapist will read')
    .action(onDatabase(decide('rejected')));
}
