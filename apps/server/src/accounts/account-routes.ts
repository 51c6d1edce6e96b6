import {
  DeviceTokenInput,
  PasswordInput,
  ProveEmailInput,
  User,
  UserPatch,
} from '@lowtide/contract';
import { hash, verify } from '@node-rs/argon2';
import { eq, ne, sql } from 'drizzle-orm';
import { transact } from '../context';
import { deviceTokens, memberships, tokens, users } from '../db/schema';
import { signedIn } from '../http/access';
import { noContent, type Api, type RouteContext } from '../http/api';
import { Refusal } from '../http/refusal';
import { deleteLocation } from '../locations/deletion';
import { acceptInvitations } from '../locations/members';
import { redeemCode } from './codes';
import { revokeTokens } from './tokens';
import { loadUser, lockUser, updateUser, userView } from './users';

export function accountRoutes(api: Api, context: RouteContext) {
  const { db, quotas, push } = context;

  api.get(
    '/me',
    { config: signedIn, schema: { summary: 'The account', response: { 200: User } } },
    async ({ caller }) => userView(context, await loadUser(context, caller.userId)),
  );

  api.patch(
    '/me',
    {
      config: signedIn,
      schema: { summary: 'Change the account', body: UserPatch, response: { 200: User } },
    },
    async ({ caller, body }) => {
      const notifications = sql`${users.notifications} || ${JSON.stringify(body.notifications ?? {})}::jsonb`;
      return userView(
        context,
        await updateUser(context, caller.userId, { ...body, notifications }),
      );
    },
  );

  api.put(
    '/me/password',
    {
      config: signedIn,
      schema: {
        summary: 'Set the password, and sign out everywhere else',
        body: PasswordInput,
        response: { 200: User },
      },
    },
    async ({ caller, body: { currentPassword, password } }) => {
      const user = await loadUser(context, caller.userId);
      if (user.passwordHash && !caller.canResetPassword) {
        await quotas.signIns.spend(user.email);
        if (!(await verify(user.passwordHash, currentPassword ?? '')))
          throw new Refusal('wrongPassword', 'currentPassword');
        await quotas.signIns.refund(user.email);
      }
      const passwordHash = await hash(password);
      return transact(context, async (inside) => {
        await lockUser(inside, user.id);
        // A code sign-in may have revoked the caller's token while the password was being hashed.
        if ((await inside.db.$count(tokens, eq(tokens.hash, caller.tokenHash))) === 0)
          throw new Refusal('signedOut');
        await revokeTokens(inside, user.id, ne(tokens.hash, caller.tokenHash));
        return userView(inside, await updateUser(inside, user.id, { passwordHash }));
      });
    },
  );

  api.post(
    '/me/email-proof',
    {
      config: signedIn,
      schema: {
        summary: 'Prove the address with a mailed code, keeping the password',
        body: ProveEmailInput,
        response: { 200: User },
      },
    },
    async ({ caller, body }) => {
      const { email } = await loadUser(context, caller.userId);
      await redeemCode(context, email, body.code);
      return transact(context, async (inside) => {
        const user = await updateUser(inside, caller.userId, { emailProved: true });
        await acceptInvitations(inside, user);
        return userView(inside, user);
      });
    },
  );

  api.put(
    '/me/device-token',
    {
      config: signedIn,
      schema: {
        summary: 'Register this device for push until it signs out',
        body: DeviceTokenInput,
        response: noContent,
      },
    },
    async ({ caller: { userId, tokenHash }, body }, reply) => {
      const row = { ...body, userId, signIn: tokenHash };
      await db
        .insert(deviceTokens)
        .values(row)
        .onConflictDoUpdate({ target: deviceTokens.token, set: row });
      await push?.register({ ...body, userId });
      return reply.code(204).send();
    },
  );

  api.delete(
    '/me',
    {
      config: signedIn,
      schema: { summary: 'Delete the account and its locations', response: noContent },
    },
    async ({ caller: { userId } }, reply) => {
      await transact(context, async (inside) => {
        await lockUser(inside, userId);
        for (const { role, locationId } of await inside.db
          .select()
          .from(memberships)
          .where(eq(memberships.userId, userId))) {
          if (role === 'owner') await deleteLocation(inside, locationId);
          else inside.announce({ about: 'location', locationId });
        }
        await revokeTokens(inside, userId);
        await inside.db.delete(users).where(eq(users.id, userId));
      });
      return reply.code(204).send();
    },
  );
}
