/** What the renter reads for each way in which a timestamp response can be unacceptable. */
const PROBLEM_TEXT = {
  refused: 'The timestamp service refused the request',
  malformed: 'The timestamp service’s reply is not a readable timestamp',
  wrongImprint: 'The timestamp is for a different fingerprint',
  wrongNonce: 'The timestamp answers a different request',
  missingCertificate: 'The timestamp does not include its signer’s certificate',
  unsupportedAlgorithm: 'The timestamp is signed in a way that this app can’t check',
  badSignature: 'The timestamp’s signature is not valid',
  httpError: 'The timestamp service answered with an error',
  tooLarge: 'The timestamp service’s reply is too large to be a timestamp',
};

export type TimestampProblem = keyof typeof PROBLEM_TEXT;

/** An unacceptable timestamp response. `message` is stored and shown to the renter. */
export class TimestampError extends Error {
  readonly problem: TimestampProblem;

  constructor(problem: TimestampProblem, options: ErrorOptions & { detail?: string } = {}) {
    super(`${PROBLEM_TEXT[problem]}${options.detail ? ` (${options.detail})` : ''}.`, options);
    this.name = 'TimestampError';
    this.problem = problem;
  }
}
