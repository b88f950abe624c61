const ROW = 'told';

/** The marks of what notifications have already told. Losing them only repeats one. */
export const toldMarksIn = (vault) => ({
  async read() {
    const [marks] = await vault.read([ROW]);
    return Array.isArray(marks) ? marks : [];
  },
  write: (marks) => vault.write({[ROW]: marks}),
});
