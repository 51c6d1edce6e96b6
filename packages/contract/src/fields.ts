/** Fields that take input as people type it. Forms and routes parse with the same ones. */
import { z } from 'zod';
import { describeProblem, reporting, type Problem } from './problems';

export const Id = z.uuid().toLowerCase();
export const Instant = z.iso.datetime({ offset: true });

const isBlank = (value: unknown) => value == null || (typeof value === 'string' && !value.trim());

const whenMissing = {
  error: ({ input }: { input?: unknown }) =>
    input == null ? describeProblem({ kind: 'required' }) : undefined,
};

const rawText = z.string(whenMissing);

/** Turns a reader, which gives a value or says what is wrong, into a zod transform. */
const reading =
  <In, Out extends string | number>(read: (typed: In) => Out | Problem) =>
  (typed: In, context: z.RefinementCtx) => {
    const result: Out | Problem = isBlank(typed) ? { kind: 'required' } : read(typed);
    if (typeof result !== 'object') return result;
    context.addIssue({ code: 'custom', ...reporting(result), continue: false });
    return z.NEVER;
  };

export const typedText = (read: (trimmed: string) => string | Problem) =>
  rawText.transform(reading((typed: string) => read(typed.trim())));

/** A field that may be left empty. Blank text and null give null; an absent key stays absent. */
export const clearable = <Out, In>(field: z.ZodType<Out, In>) =>
  z.preprocess((typed: In | null) => (isBlank(typed) ? null : typed), field.nullable()).optional();

/**
 * Reads "0,12", " 0.12 " and "−0,5". No field's range needs a thousands separator, so a comma or a
 * point is always the decimal mark.
 */
export function readNumber(typed: string): number | undefined {
  const text = typed
    .trim()
    .replace(/^[−–—]/, '-')
    .replace(/(?<=[-+.,])\s|\s(?=[.,]|\d{3}\b)/g, '')
    .replace(',', '.');
  return /^[-+]?(\d{1,15}(\.\d*)?|\.\d+)$/.test(text) ? Number(text) + 0 : undefined;
}

const createNumberField = (kind: 'number' | 'wholeNumber', min: number, max: number) =>
  z
    .union([z.number(), z.string()], whenMissing)
    .meta({ description: `${min} to ${max}` })
    .transform(
      reading((typed: number | string): number | Problem => {
        const value = typeof typed === 'number' ? typed : readNumber(typed);
        if (value === undefined) return { kind };
        if (kind === 'wholeNumber' && !Number.isInteger(value)) return { kind };
        return value < min || value > max ? { kind: 'range', min, max } : value;
      }),
    );

export const decimal = (min: number, max: number) => createNumberField('number', min, max);
export const whole = (min: number, max: number) => createNumberField('wholeNumber', min, max);

export const line = (max: number) =>
  typedText((text) => {
    if (text.length > max) return { kind: 'tooLong', max };
    return /[\p{Cc}\p{Cs}]/u.test(text) ? { kind: 'controlCharacters' } : text;
  });

/** "7", "7.30", "0730", "7:30 pm" and "24:00" all give `HH:mm`. */
export const TimeOfDay = typedText((text) => {
  const match = /^(\d{1,2})(?: ?[:.,h]? ?([0-5]\d))?(?::00)? ?(?:([ap])m)?$/i.exec(text);
  const [, hours, minutes = '00', half] = match ?? [];
  let hour = Number(hours);
  if (half) hour = hour > 12 ? NaN : (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  if (hour === 24 && minutes === '00') hour = 0;
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minutes}` : { kind: 'time' };
});

export const Email = typedText((text) =>
  text.length <= 254 && z.regexes.email.test(text) ? text.toLowerCase() : { kind: 'email' },
);

const password = (min: number) =>
  rawText.transform(
    reading((text: string): string | Problem => {
      if (text.length < min) return { kind: 'tooShort', min };
      return text.length > 200 ? { kind: 'tooLong', max: 200 } : text;
    }),
  );
export const Password = password(1);
export const NewPassword = password(8);

/** A code that people may type in any letter case, with spaces or dashes between its groups. */
export const compactCode = (pattern: RegExp, problem: Problem) =>
  typedText((text) => {
    const code = text.replace(/[\s-]/g, '').toUpperCase();
    return pattern.test(code) ? code : problem;
  });

export const Phases = z.literal([1, 3]);
export type Phases = z.infer<typeof Phases>;
