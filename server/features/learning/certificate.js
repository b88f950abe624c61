import {placeWords} from '#domain/activities/moves.js';
import {daysOf} from '#domain/activities/timing.js';
import {providerOf} from '#domain/learning/record.js';
import {conflict} from '../../base/core/errors.js';
import {renderPage} from '../../base/print/index.js';
import {therapistView} from '../activities/read.js';
import {selectAttended} from './read.js';
import {dateWords, hourWords} from './words.js';

const TEMPLATE = new URL('certificate.eta', import.meta.url);

const notMarked = () =>
  conflict(
    'not-attended',
    'The certificate is ready once the organiser has marked you as present.',
  );

async function printCertificate(ctx) {
  const row = await selectAttended(ctx)
    .select(['mine.certifiedName', 'mine.certifiedLicenceNo'])
    .where('a.id', '=', ctx.record.id)
    .executeTakeFirstOrThrow(notMarked);
  const activity = therapistView(row);
  const {first, last, count} = daysOf(activity, activity.timeZone);
  const facts = {
    Provider: providerOf(activity),
    Presenter: [row.hostName, row.hostTitle].filter(Boolean).join(', '),
    Date: (count > 1 ? [first, last] : [first]).map(dateWords).join(' to '),
    Place: placeWords(activity),
    Hours: hourWords(activity.hours),
    'Accreditation number': activity.accreditationNo,
    'What was taught': activity.objectives,
    Contact: activity.contact,
    Reference: activity.id,
  };
  return renderPage(ctx, TEMPLATE, {
    title: 'Certificate of attendance',
    name: row.certifiedName,
    licenceNo: row.certifiedLicenceNo,
    activity: activity.title,
    facts: Object.entries(facts).filter(([, value]) => value),
  });
}

export const certificateRoute = {
  method: 'GET',
  path: '/activities/:id/certificate',
  summary: 'A printable certificate, for a therapist who was marked present',
  finds: 'activities',
  linkable: true,
  handle: printCertificate,
};
