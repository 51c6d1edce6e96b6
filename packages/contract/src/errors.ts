import { z } from 'zod';

/** Every refusal of the API, with its HTTP status and English message. The app translates the code. */
export const refusals = {
  invalidInput: [400, 'Some of the input is not valid.'],
  unreadable: [400, 'The address is malformed, or the body is not JSON.'],
  areaUnavailable: [400, 'The price feed of this server does not cover that area.'],
  coordinatesRequired: [400, 'Solar mode needs the coordinates of the location.'],
  currencyUnavailable: [400, 'This server has no exchange rate for that currency.'],
  badRange: [400, 'A price query runs forward in time, over at most 31 days.'],
  wrongCode: [400, 'The code is wrong, used or expired.'],
  wrongPassword: [400, 'The current password is wrong.'],
  wrongCredentials: [401, 'The e-mail address or the password is wrong.'],
  signedOut: [401, 'Sign in to continue.'],
  ownerOnly: [403, 'Only the owner can do this.'],
  notFound: [404, 'There is no such thing here.'],
  emailTaken: [409, 'An account with this e-mail address exists already.'],
  alreadyMember: [409, 'This person is a member or has been invited already.'],
  ownerCannotLeave: [409, 'The owner cannot leave the location. Delete it instead.'],
  sessionActive: [409, 'A charging session is active. Stop it first.'],
  notPluggedIn: [409, 'No car is plugged in.'],
  chargerOffline: [409, 'The charger is offline.'],
  commandPending: [409, 'The charger has not answered the last command yet.'],
  tooManyLocations: [409, 'An account can own at most 20 locations.'],
  tooManyChargers: [409, 'A location can have at most 20 chargers.'],
  tooManyMembers: [409, 'A location can have at most 20 members.'],
  bodyTooLarge: [413, 'A request body can be at most 64 KiB.'],
  tooManySignIns: [429, 'Too many failed sign-ins. Wait 15 minutes, or sign in with a code.'],
  tooManyMails: [429, 'At most 5 codes or invitations go to an address in an hour.'],
  tooManySignUps: [429, 'At most 60 accounts can be created from one network in an hour.'],
  tooManyRequests: [429, 'At most 1,200 requests a minute are served for an account.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot reach its database.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof refusals;

export const ErrorReply = z.object({
  code: z.enum(Object.keys(refusals) as ErrorCode[]),
  message: z.string(),
  /** What is wrong, in English, by the name of the field. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof ErrorReply>;
