// With no earlier run to go by, Jest starts with the largest files. These are short and slow.
const {default: Sequencer} = require('@jest/test-sequencer');
const partition = require('lodash/partition');

const SLOW = /(everyScreen|fixtures|schedules|keys)\.test\.js$/;

module.exports = class extends Sequencer {
  sort(tests) {
    return partition(super.sort(tests), ({path}) => SLOW.test(path)).flat();
  }
};
