// What the operator can do to any account.
import {randomBytes} from 'node:crypto';
import {email as emailField} from '#domain/accounts/schemas.js';
import {parseOrRefuse} from '../../base/core/input.js';
import {OperatorError} from '../../base/core/operator-error.js';
import {transact} from '../../base/requests/context.js';
import {refuseTaken} from './address-routes.js';
import {countInTherapy} from './contact.js';
import {deleteAccount, eraseKept, selectKept} from './deletion.js';
import {signOutEverywhere} from './known-devices.js';
import {hashPassword, replacePassword} from './passwords.js';
import {internationalNumber} from './phone.js';
import {findAccount, updateAccount} from './store.js';

export const ACCOUNT = ['<account>', 'an e-mail address, phone number or id'];
const NONE = 'none';

// Made here rather than typed, so that no password stays in a shell's history.
export async function madeUpPassword() {
  const password = randomBytes(12).toString('base64url');
  return {password, passwordHash: await hashPassword(password)};
}

export async function accountNamed(db, name, {isDeleted = false} = {}) {
  const account =
    (await findAccount(db, 'email', name.trim().toLowerCase())) ??
    (await findAccount(
      db,
      'phone',
      name.replace(/[\s()-]/g, '').replace(/^00/, '+'),
    )) ??
    (await findAccount(db, 'id', name));
  const hasSignIn = Boolean(account?.email ?? account?.phone);
  if (isDeleted ? account?.deletedAt : hasSignIn) return account;
  throw new OperatorError(
    isDeleted
      ? `No deleted account has the id "${name}". "account kept" lists them.`
      : `No account matches "${name}".`,
  );
}

export const inTherapyWords = (count) =>
  `Patients in therapy, who need someone else's care: ${count}.`;

/** Runs `act` in one transaction, and prints the sentence that it returns. */
const onAccount =
  (act, wanted) =>
  async ({services}, name, options) => {
    const sentence = await transact(services, {}, async (ctx) => {
      await ctx.lock((await accountNamed(ctx.db, name, wanted)).id);
      return act(ctx, await accountNamed(ctx.db, name, wanted), options);
    });
    console.log(sentence);
  };

async function resetPassword(ctx, account) {
  const {password, passwordHash} = await madeUpPassword();
  await replacePassword(ctx, account, passwordHash);
  return `${account.email ?? account.phone} is signed out everywhere. Password: ${password}`;
}

export async function suspend(ctx, account) {
  const {id, role} = account;
  await updateAccount(ctx, account, {suspendedAt: ctx.now});
  await signOutEverywhere(ctx, id);
  const sentence = 'The account is suspended and signed out everywhere.';
  if (role !== 'therapist') return sentence;
  await ctx.announce('contact-ended', {therapistId: id});
  return `${sentence} ${inTherapyWords(await countInTherapy(ctx.db, id))}`;
}

async function reinstate(ctx, account) {
  await updateAccount(ctx, account, {suspendedAt: null});
  return 'The account can sign in again.';
}

async function signOut(ctx, {id}) {
  await signOutEverywhere(ctx, id);
  return 'The account is signed out everywhere.';
}

function signInChanges({settings}, {email, phone}) {
  const changes = {};
  if (email) {
    changes.email = email === NONE ? null : parseOrRefuse(emailField, email);
    // The operator can mistype too.
    changes.emailConfirmedAt = null;
  }
  if (phone) {
    changes.phone =
      phone === NONE ? null : internationalNumber(phone, settings.phoneCountry);
  }
  return changes;
}

async function changeSignIn(ctx, before, options) {
  if (!options.email && !options.phone) {
    throw new OperatorError('Give --email, --phone or both.');
  }
  const changes = signInChanges(ctx, options);
  for (const kind of ['email', 'phone'].filter((each) => changes[each])) {
    await refuseTaken(ctx.db, before.id, kind, changes[kind]);
  }
  const account = await updateAccount(ctx, before, changes);
  const ways = [account.email, account.phone].filter(Boolean);
  if (!ways.length)
    throw new OperatorError('That would leave no way to sign in.');
  const needsPassword = account.email && !account.passwordHash;
  const outcome = await (needsPassword ? resetPassword : signOut)(ctx, account);
  return `It now signs in with ${ways.join(' or ')}. ${outcome}`;
}

const countKept = async (db, account) =>
  (await selectKept(db, account).select('id').execute()).length;

const FOR_GOOD = 'This cannot be undone. Run it again with --yes.';

async function remove(ctx, account, {yes}) {
  if (!yes) throw new OperatorError(FOR_GOOD);
  await deleteAccount(ctx, account);
  return `Account ${account.id} is deleted. Records kept: ${await countKept(ctx.db, account)}.`;
}

async function erase(ctx, account, {yes}) {
  const count = await countKept(ctx.db, account);
  if (!yes) throw new OperatorError(`Records to erase: ${count}. ${FOR_GOOD}`);
  await eraseKept(ctx, account);
  return `Records erased: ${count}.`;
}

async function listKept({services: {db}}) {
  const deleted = await db
    .selectFrom('accounts')
    .select(['id', 'role', 'name', 'deletedAt'])
    .where('deletedAt', 'is not', null)
    .orderBy('deletedAt')
    .execute();
  for (const account of deleted) account.records = await countKept(db, account);
  const keeping = deleted.filter(({records, name}) => records > 0 || name);
  if (keeping.length) console.table(keeping);
  else console.log('Nothing is kept of any deleted account.');
}

export function operatorCommands(program, onDatabase) {
  const add = (parent, name, description, act) =>
    parent
      .command(name)
      .description(description)
      .argument(...ACCOUNT)
      .action(onDatabase(onAccount(act)));
  add(
    program,
    'reset-password',
    'Give an account a new password, and print it',
    resetPassword,
  );

  const account = program.command('account').description('Manage any account');
  add(account, 'suspend', 'Sign it out, and refuse its sign-ins', suspend);
  add(account, 'reinstate', 'End a suspension', reinstate);
  add(account, 'sign-out', 'Sign it out everywhere', signOut);
  add(
    account,
    'change-sign-in',
    'Change its address or number, and sign it out',
    changeSignIn,
  )
    .option('--email <address>', `the new address, or "${NONE}"`)
    .option('--phone <number>', `the new number, or "${NONE}"`);
  add(account, 'delete', 'Delete it, as its owner could', remove).option(
    '--yes',
    'go ahead',
  );
  account
    .command('kept')
    .description('List deleted accounts whose records are kept')
    .action(onDatabase(listKept));
  account
    .command('erase')
    .description('Erase the records that were kept of a deleted account')
    .argument('<id>', 'from "account kept"')
    .option('--yes', 'go ahead')
    .action(onDatabase(onAccount(erase, {isDeleted: true})));
}
