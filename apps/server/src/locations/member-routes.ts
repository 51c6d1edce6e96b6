import { Id, InvitationInput, limits, Membership } from '@lowtide/contract';
import { and, desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { loadUser } from '../accounts/users';
import { editLocation } from '../charging/changes';
import type { Context } from '../context';
import { memberships, users, type LocationRow } from '../db/schema';
import { memberOf, ownerOf } from '../http/access';
import { noContent, params, type Api, type RouteContext } from '../http/api';
import { orNotFound, Refusal } from '../http/refusal';
import { enqueueDelivery } from '../mail/outbox';
import { loadLocation } from './locations';
import { acceptInvitations, removeMember } from './members';

const memberParams = params.extend({ memberId: Id });

async function listMembers({ db }: Context, locationId: string): Promise<Membership[]> {
  const rows = await db
    .select({ membership: memberships, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.locationId, locationId))
    .orderBy(desc(memberships.role), memberships.createdAt, memberships.invitedEmail);
  return rows.map(({ membership, displayName }) => ({
    ...membership,
    displayName,
    status: membership.userId ? 'active' : 'pending',
  }));
}

async function mailInvitation(context: Context, location: LocationRow, email: string) {
  const owner = await loadUser(context, location.ownerId);
  const inviter = owner.displayName ? `${owner.displayName} (${owner.email})` : owner.email;
  await enqueueDelivery(context, 'invitation', {
    email,
    inviter,
    language: owner.language,
    location: location.name,
  });
}

export function memberRoutes(api: Api, context: RouteContext) {
  api.get(
    '/locations/:id/members',
    {
      config: memberOf('location'),
      schema: {
        summary: 'The owner, the members and the invited',
        params,
        response: { 200: z.array(Membership) },
      },
    },
    ({ params }) => listMembers(context, params.id),
  );

  api.post(
    '/locations/:id/members',
    {
      config: ownerOf('location'),
      schema: {
        summary: 'Invite someone',
        params,
        body: InvitationInput,
        response: { 201: Membership },
      },
    },
    async ({ params: { id: locationId }, body: { email } }, reply) => {
      const isInvited = (member: Membership) => member.invitedEmail === email;
      await context.quotas.mails.spend(email);
      await editLocation(context, locationId, async (inside, location) => {
        const { db, now } = inside;
        const members = await listMembers(inside, locationId);
        if (members.some(isInvited)) throw new Refusal('alreadyMember', 'email');
        if (members.filter(({ role }) => role === 'member').length >= limits.membersPerLocation)
          throw new Refusal('tooManyMembers');
        await db
          .insert(memberships)
          .values({ locationId, role: 'member', invitedEmail: email, createdAt: now() });
        const [proved] = await db
          .select()
          .from(users)
          .where(and(eq(users.email, email), eq(users.emailProved, true)));
        if (proved) await acceptInvitations(inside, proved);
        await mailInvitation(inside, location, email);
      });
      return reply
        .code(201)
        .send(orNotFound((await listMembers(context, locationId)).find(isInvited)));
    },
  );

  api.post(
    '/locations/:id/members/:memberId/resend',
    {
      config: ownerOf('location'),
      schema: { summary: 'Mail the invitation again', params: memberParams, response: noContent },
    },
    async ({ params: { id, memberId } }, reply) => {
      const members = await listMembers(context, id);
      const { invitedEmail } = orNotFound(
        members.find((it) => it.id === memberId && it.status === 'pending'),
      );
      await context.quotas.mails.spend(invitedEmail);
      await mailInvitation(context, await loadLocation(context, id), invitedEmail);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/locations/:id/members/:memberId',
    {
      config: ownerOf('location'),
      schema: {
        summary: 'Remove a member or an invitation',
        params: memberParams,
        response: noContent,
      },
    },
    async ({ params: { id, memberId } }, reply) => {
      await removeMember(context, id, eq(memberships.id, memberId));
      return reply.code(204).send();
    },
  );

  api.post(
    '/locations/:id/leave',
    {
      config: memberOf('location'),
      schema: { summary: 'Leave a shared location', params, response: noContent },
    },
    async ({ params, caller }, reply) => {
      await removeMember(context, params.id, eq(memberships.userId, caller.userId));
      return reply.code(204).send();
    },
  );
}
