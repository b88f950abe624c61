import {withUnreviewed} from '#domain/care/index.js';
import {reviewSchema} from '#domain/patients/schemas.js';
import {invalid} from '../../base/core/errors.js';
import {patientAction, refuseIfDischarged} from './action.js';
import {recordStatus} from './events.js';
import {updatePatient} from './store.js';

export const reviewRoute = patientAction({
  name: 'review-contraindications',
  summary:
    'Confirm that electrotherapy may go on under changed contraindications',
  verified: true,
  body: reviewSchema,
  async act(ctx, patient) {
    refuseIfDischarged(patient);
    const {contraindications} = patient;
    if (ctx.body.reviewedContraindications !== contraindications) {
      throw invalid({
        reviewedContraindications:
          'The contraindications have changed. Review them again.',
      });
    }
    await recordStatus(ctx, patient, 'contraindications-reviewed', {
      contraindications,
      reviewedBy: ctx.account.name,
    });
    return updatePatient(ctx, patient, {
      reviewedContraindications: contraindications,
      care: withUnreviewed(patient.care, []),
    });
  },
});
