// The root import of zod 4 adds 742 KB of bytecode to a phone's bundle, and this one 137 KB.
import { datetimeRegex, z } from 'zod/v3';

import { cleanHtml, visibleLength } from '../text/html';
import { formatNumber } from '../text/plainText';
import { LIMITS } from './limits';
import { type FieldErrors, Refusal } from './refusal';

const VISIBLE = /[^\s\u200b-\u200d\u2060]/;

const tooLong = (label: string, limit: number) => `${label} must be ${formatNumber(limit)} characters or fewer`;
// Checks are patterns where they can be: a start reads every record, and zod's refinements are several times slower.
const atMost = (limit: number) => new RegExp(`^[\\s\\S]{0,${limit}}$`, 'u');

const optionalText = (label: string, limit: number) => z.string().regex(atMost(limit), tooLong(label, limit));

const requiredText = (label: string, limit: number) =>
  z.string().trim().regex(VISIBLE, `${label} is required`).regex(atMost(limit), tooLong(label, limit));

const orNull = <T extends z.ZodTypeAny>(schema: T) => schema.nullable().default(null);

const id = z.string().min(1, 'Its id is empty');
const linkedId = z.string().min(1, 'One of its links is empty');
const link = orNull(linkedId);
const spaceId = z.string().min(1, 'Space is required');
const order = z.number().int('Order must be a whole number');
const instant = z
  .string()
  .regex(
    datetimeRegex({ offset: true }),
    'Its timestamp must be a real date and time, written like 2027-01-31T09:00:00Z',
  );

/** Where a record was before its last move. Left out until it moves; a date with no place means the place has gone. */
const lastMove = { movedAt: instant.nullish(), previousSpaceId: linkedId.nullish() };

const QUANTITY = `Quantity must be a whole number from 1 to ${LIMITS.quantity}`;

const REPEATS = ['none', 'weekly', 'monthly', 'yearly'] as const;

/** One schema per record. Forms, backup import and the stored data all pass through these. */
export const SCHEMAS = {
  spaces: z.object({
    id,
    name: requiredText('Name', LIMITS.spaceName),
    icon: z.string(),
    order,
    width: z.union([z.literal(1), z.literal(2)], { errorMap: () => ({ message: 'Width must be 1 or 2' }) }),
    createdAt: instant,
  }),
  containers: z.object({ id, spaceId, name: requiredText('Name', LIMITS.containerName), ...lastMove }),
  categories: z.object({
    id,
    name: requiredText('Name', LIMITS.categoryName),
    color: z.string().regex(/^#(?:[\da-f]{3}|[\da-f]{6})$/i, 'Color must be a hex color such as #4CAF7D'),
  }),
  items: z.object({
    id,
    name: requiredText('Name', LIMITS.itemName),
    spaceId,
    containerId: link,
    categoryId: link,
    quantity: z.number({ invalid_type_error: QUANTITY }).int(QUANTITY).min(1, QUANTITY).max(LIMITS.quantity, QUANTITY),
    memo: optionalText('Memo', LIMITS.memo),
    seasonal: z.boolean(),
    updatedAt: instant,
    ...lastMove,
    previousContainerId: linkedId.nullish(),
  }),
  quickSearches: z.object({ id, query: requiredText('A quick search', LIMITS.query), spaceId: link, order }),
  plans: z.object({
    id,
    title: requiredText('Title', LIMITS.planTitle),
    spaceId: link,
    categoryId: link,
    date: z
      .string()
      .min(1, 'Date is required')
      .date('Date must be a real calendar day, written YYYY-MM-DD')
      .refine((day) => day >= '1900', 'Date must be in 1900 or later'),
    time: orNull(z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Time must be between 00:00 and 23:59')),
    repeat: z.enum(REPEATS, { message: 'Repeat must be none, weekly, monthly or yearly' }),
    note: optionalText('Note', LIMITS.planNote),
    status: z.enum(['planned', 'done'], { message: 'Status must be planned or done' }),
    completedAt: orNull(instant),
  }),
  checklists: z.object({ id, name: requiredText('Name', LIMITS.checklistName), categoryId: link, planId: link }),
  checklistItems: z.object({ id, checklistId: id, text: requiredText('Task', LIMITS.task), done: z.boolean(), order }),
  posts: z.object({
    id,
    title: requiredText('Title', LIMITS.postTitle),
    bodyHtml: z
      .string()
      // Named inside a function, so that a home with no posts starts without the HTML library.
      .transform((html) => cleanHtml(html))
      .refine((html) => visibleLength(html) <= LIMITS.postBody, tooLong('Body', LIMITS.postBody)),
    tag: orNull(optionalText('Tag', LIMITS.postTag)),
    createdAt: instant,
    updatedAt: instant,
  }),
};

/** Each record has one of these: the text that the user knows it by. */
export const LABEL_FIELDS = ['name', 'title', 'text', 'query'] as const;

export type Collection = keyof typeof SCHEMAS;
export type Records = { [C in Collection]: Readonly<z.output<(typeof SCHEMAS)[C]>> };

export type Space = Records['spaces'];
export type Container = Records['containers'];
export type Category = Records['categories'];
export type Item = Records['items'];
export type QuickSearch = Records['quickSearches'];
export type Plan = Records['plans'];
export type Checklist = Records['checklists'];
export type Task = Records['checklistItems'];
export type Post = Records['posts'];

/** The record as it is stored, or a refusal with the first fault of each field. */
export function validateRecord<C extends Collection>(collection: C, record: Records[C]): Records[C] {
  const result = SCHEMAS[collection].safeParse(record);
  if (result.success) return result.data as Records[C];
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) fields[String(issue.path[0])] ??= issue.message;
  throw new Refusal(Object.values(fields).join('. '), fields);
}
