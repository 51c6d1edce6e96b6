import {
  CodeRequestInput,
  CodeSignInInput,
  SignedIn,
  SignInInput,
  SignUpInput,
} from '@lowtide/contract';
import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { transact, type Context } from '../context';
import { theRow } from '../db/database';
import { tokens, users, type UserRow } from '../db/schema';
import { anyone, signedIn } from '../http/access';
import { noContent, type Api, type RouteContext } from '../http/api';
import { Refusal } from '../http/refusal';
import { acceptInvitations } from '../locations/members';
import { enqueueDelivery } from '../mail/outbox';
import { redeemCode } from './codes';
import { issueToken, revokeTokens, type SignInMethod } from './tokens';
import { updateUser, userView } from './users';

const signIn = async (
  context: Context,
  user: UserRow,
  method: SignInMethod,
): Promise<SignedIn> => ({
  token: await issueToken(context, user.id, method),
  user: await userView(context, user),
  isNewAccount: false,
  isPasswordRevoked: false,
});

export function signInRoutes(api: Api, context: RouteContext) {
  const { db, now, quotas } = context;

  api.post(
    '/auth/sign-up',
    {
      config: anyone,
      schema: { summary: 'Create an account', body: SignUpInput, response: { 201: SignedIn } },
    },
    async ({ body: { password, ...profile }, ip }, reply) => {
      await quotas.signUps.spend(ip);
      const [user] = await db
        .insert(users)
        .values({ ...profile, passwordHash: await hash(password), createdAt: now() })
        .onConflictDoNothing()
        .returning();
      if (!user) throw new Refusal('emailTaken', 'email');
      return reply
        .code(201)
        .send({ ...(await signIn(context, user, 'password')), isNewAccount: true });
    },
  );

  api.post(
    '/auth/sign-in',
    {
      config: anyone,
      schema: {
        summary: 'Sign in with a password',
        body: SignInInput,
        response: { 200: SignedIn },
      },
    },
    async ({ body: { email, password } }) => {
      // Counted before the check, or guesses sent together would all get through.
      await quotas.signIns.spend(email);
      const [{ passwordHash } = {}] = await db.select().from(users).where(eq(users.email, email));
      // Without a password to check, hashing takes as long as checking would have.
      const matches = passwordHash ? await verify(passwordHash, password) : !(await hash(password));
      if (!passwordHash || !matches) throw new Refusal('wrongCredentials', 'password');
      await quotas.signIns.refund(email);

      return transact(context, async (inside) => {
        // The password may have been revoked while it was being checked.
        const unchanged = and(eq(users.email, email), eq(users.passwordHash, passwordHash));
        const [user] = await inside.db.select().from(users).where(unchanged).for('share');
        if (!user) throw new Refusal('wrongCredentials', 'password');
        return signIn(inside, user, 'password');
      });
    },
  );

  api.post(
    '/auth/code',
    {
      config: anyone,
      schema: {
        summary: 'Mail a code, whether or not the address has an account',
        body: CodeRequestInput,
        response: noContent,
      },
    },
    async ({ body: { email, language = 'en' } }, reply) => {
      await quotas.mails.spend(email);
      await enqueueDelivery(context, 'code', { email, language });
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/code/verify',
    {
      config: anyone,
      schema: {
        summary: 'Sign in, or sign up, with a mailed code',
        body: CodeSignInInput,
        response: { 200: SignedIn },
      },
    },
    async ({ body: { email, code, language } }) => {
      await redeemCode(context, email, code);
      await quotas.signIns.reset(email);
      return transact(context, async (inside) => {
        const isNewAccount = (await inside.db.$count(users, eq(users.email, email))) === 0;
        let user = theRow(
          await inside.db
            .insert(users)
            .values({ email, language, createdAt: now() })
            .onConflictDoUpdate({ target: users.email, set: { email } })
            .returning(),
        );
        const isPasswordRevoked = !user.emailProved && user.passwordHash !== null;
        if (!user.emailProved) {
          // Whoever chose that password never showed that the address is theirs.
          await revokeTokens(inside, user.id);
          user = await updateUser(inside, user.id, { emailProved: true, passwordHash: null });
        }
        await acceptInvitations(inside, user);
        return { ...(await signIn(inside, user, 'code')), isNewAccount, isPasswordRevoked };
      });
    },
  );

  api.post(
    '/auth/sign-out',
    { config: signedIn, schema: { summary: 'Revoke this token', response: noContent } },
    async ({ caller }, reply) => {
      await revokeTokens(context, caller.userId, eq(tokens.hash, caller.tokenHash));
      return reply.code(204).send();
    },
  );
}
