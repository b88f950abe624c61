import {answerHeavyReads} from './base/requests/heavy-reads.js';
import {features} from './features/index.js';

await answerHeavyReads(features);
