import PatientPlans from '../../screen/Plans';
import PlanEditor from '../../screen/Plans/Editor';
import PlanDetail from '../../screen/Plans/PlanDetail';
import PlanTemplates from '../../screen/Plans/PlanTemplates';
import PlanReview from '../../screen/Plans/Review';

export default [
  {name: 'PatientPlans', component: PatientPlans},
  {name: 'PlanDetail', component: PlanDetail},
  {name: 'PlanEditor', component: PlanEditor},
  {name: 'PlanReview', component: PlanReview},
  {name: 'PlanTemplates', component: PlanTemplates},
];
