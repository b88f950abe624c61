import UnsentEdits from '../../screen/UnsentEdits';
import EditConflict from '../../screen/UnsentEdits/EditConflict';

export default [
  {name: 'UnsentEdits', component: UnsentEdits},
  {name: 'EditConflict', component: EditConflict},
];
