/** What one device offers another, and how it is written down, whichever way it travels. */
import * as z from 'zod/mini';
import { secretOf } from '../api/invites';
import { fromIso, toIso, type Day } from '../model/day';
import { LIMITS } from '../model/limits';
import { datesAgree, id, name, projectFields, taskFields } from '../model/schemas';

export const OFFER_MINUTES = 5;
export const OFFER_LIFE_MS = OFFER_MINUTES * 60_000;

/** Holds the longest title and description, also when JSON spends six bytes on each character. */
export const MAX_OFFER_BYTES = 128 * 1024;

const isoDay = z.pipe(
  z.pipe(
    z.string(),
    z.transform((text) => fromIso(text)),
  ),
  z.int(),
);

const sharedTask = z
  .extend(z.pick(taskFields, { title: true, description: true, progress: true, milestone: true }), {
    startDate: isoDay,
    endDate: isoDay,
  })
  .check(datesAgree);

const isInviteUrl = (url: string) =>
  url.length <= 400 && /^https?:\/\/[\w.:[\]-]+\/invite#/.test(url) && secretOf(url) !== null;

const sharedInvite = z.object({ projectName: projectFields.shape.name, url: z.string().check(z.refine(isInviteUrl)) });

const head = {
  /** Accepting the same id again adds nothing. */
  id,
  /** As the sender states it. Null without an account. */
  senderName: z.nullable(name(LIMITS.displayName)),
};

export const offerSchema = z.union([
  z.object({ ...head, task: sharedTask }),
  z.object({ ...head, invite: sharedInvite }),
]);

export type SharedTask = z.output<typeof sharedTask>;
export type SharedInvite = z.output<typeof sharedInvite>;
export type Offer = z.output<typeof offerSchema>;

export const titleOf = (offer: Offer): string => ('task' in offer ? offer.task.title : offer.invite.projectName);

const isoDates = (task: { startDate: Day; endDate: Day }) => ({
  startDate: toIso(task.startDate),
  endDate: toIso(task.endDate),
});

/** What `offerSchema` reads back. */
export const writtenOffer = (offer: Offer): z.input<typeof offerSchema> =>
  'task' in offer ? { ...offer, task: { ...offer.task, ...isoDates(offer.task) } } : offer;
