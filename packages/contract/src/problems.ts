import type { z } from 'zod';

/** What is wrong with one field. The app translates it; the server answers with `describeProblem`. */
export type Problem =
  | { kind: 'range'; min: number; max: number }
  | { kind: 'tooShort'; min: number }
  | { kind: 'tooLong'; max: number }
  | { kind: keyof typeof plainProblems };

const plainProblems = {
  required: 'This is required.',
  invalid: 'This is not one of the allowed values.',
  number: 'Enter a number with at most one decimal mark, such as 0.12 or 0,12.',
  wholeNumber: 'Enter a whole number.',
  time: 'Enter a time of day, such as 07:00.',
  email: 'Enter an e-mail address, such as name@example.com.',
  code: 'Enter the six digits from the e-mail.',
  vin: 'A VIN has 17 letters and digits, and never I, O or Q.',
  controlCharacters: 'Use one line of ordinary text.',
  priceArea: 'Choose a price area from the list.',
  country: 'Enter a two-letter country code.',
  currency: 'Enter a three-letter currency code.',
  timeZone: 'Enter a time zone, such as Europe/Stockholm.',
  bothCoordinates: 'Enter both latitude and longitude.',
  bothTimeAndTarget: 'A ready-by time and a target go together.',
  sameTime: 'The end must differ from the start.',
};

export function describeProblem(problem: Problem): string {
  switch (problem.kind) {
    case 'range':
      return `Enter a value from ${problem.min} to ${problem.max}.`;
    case 'tooShort':
      return `Use at least ${problem.min} characters.`;
    case 'tooLong':
      return `Use at most ${problem.max} characters.`;
    default:
      return plainProblems[problem.kind];
  }
}

/** Options for a zod refinement, which carry the problem to `problemOf`. */
export const reporting = (problem: Problem, field?: string) => ({
  message: describeProblem(problem),
  params: { problem },
  path: field ? [field] : [],
});

export function problemOf(issue: z.core.$ZodIssue): Problem {
  if (issue.code === 'custom' && issue.params?.problem) return issue.params.problem as Problem;
  return { kind: issue.message === plainProblems.required ? 'required' : 'invalid' };
}
