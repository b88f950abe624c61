import {UNREADABLE} from '../vault';

const ROW = 'told';

/** The marks of what notifications have already told. Losing them only repeats one. */
export const toldMarksIn = (vault) => ({
  async read() {
    const [marks] = await vault.read([ROW]);
    return marks && marks !== UNREADABLE ? marks : {};
  },
  write: (marks) => vault.write({[ROW]: marks}),
});
