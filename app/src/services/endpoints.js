// Screens load late, but the server can call any list stale at once, so all are declared at the start.
import './academy';
import './account';
import './activities';
import './consultations';
import './earnings';
import './files';
import './followUps';
import './history';
import './patients';
import './plans';
import './reminders';
import './sessions';
