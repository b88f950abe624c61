/** A problem that whoever runs the command can fix. It prints without a stack. */
export class OperatorError extends Error {}
