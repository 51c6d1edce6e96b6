import { z } from 'zod';
import { clearable, compactCode, Email, Id, Instant, line, NewPassword, Password } from './fields';

export const Language = z.enum(['en', 'sv']);
export type Language = z.infer<typeof Language>;

const AlertToggles = z.object({ failed: z.boolean(), readyBy: z.boolean(), offline: z.boolean() });

export const AlertKind = AlertToggles.keyof();
export type AlertKind = z.infer<typeof AlertKind>;

export const User = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string().nullable(),
  createdAt: Instant,
  emailProved: z.boolean(),
  hasPassword: z.boolean(),
  /** An invitation becomes active once the address is proved. */
  invitationWaiting: z.boolean(),
  /** Of mail and alerts. */
  language: Language,
  favouriteLocationId: Id.nullable(),
  notifications: AlertToggles,
});
export type User = z.infer<typeof User>;

export const SignedIn = z.object({
  token: z.string(),
  user: User,
  /** This request created the account. */
  isNewAccount: z.boolean(),
  /** This code sign-in revoked a password that was set before the address was proved. */
  isPasswordRevoked: z.boolean(),
});
export type SignedIn = z.infer<typeof SignedIn>;

const displayName = clearable(line(60));
const language = Language.optional();
const code = compactCode(/^\d{6}$/, { kind: 'code' });

export const SignUpInput = z.object({ email: Email, password: NewPassword, displayName, language });
export const SignInInput = z.object({ email: Email, password: Password });
export const CodeRequestInput = z.object({ email: Email, language });
export const CodeSignInInput = z.object({ email: Email, code, language });
export const ProveEmailInput = z.object({ code });

export const UserPatch = z
  .object({
    displayName,
    language,
    favouriteLocationId: Id,
    notifications: AlertToggles.partial(),
  })
  .partial();

/** `currentPassword` is required if the account has one, except for 15 minutes after a code sign-in. */
export const PasswordInput = z.object({
  currentPassword: clearable(Password),
  password: NewPassword,
});

export const DeviceTokenInput = z.object({ token: line(512), platform: line(20) });
