import * as z from 'zod';

import {
  MAX_EVENTS_PER_MESSAGE,
  MAX_ITEM_IDS_PER_REPORT,
  MAX_MESSAGE_LENGTH,
  MAX_SOURCES_PER_REPORT,
  MAX_SUBTITLES_PER_REPORT,
  MAX_TEXT_LENGTH,
  MAX_URL_LENGTH,
} from '@/constants/pageScript';
import type { PageMessage } from '@/types/pageMessage';
import { parseJson } from '@/utils/parseJson';
import { parseHttpUrl } from '@/utils/url';

/** An invalid value is dropped, so that a bad poster URL does not discard its video. */
function createLenientSchema<Value>(
  schema: z.ZodType<Value>,
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return schema.optional().catch(undefined).optional();
}

/** Checks the length before any item, then drops the invalid items. */
function createListSchema<Item>(
  schema: z.ZodType<Item>,
  maxLength: number,
): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>(
      value => Array.isArray(value) && value.length <= maxLength,
    )
    .transform(items =>
      items.flatMap(item => schema.safeParse(item).data ?? []),
    );
}

const httpUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .transform(text => parseHttpUrl(text)?.href)
  .pipe(z.string());
const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);
const quantitySchema = createLenientSchema(z.int().positive());

const detailsSchema = z.object({
  title: createLenientSchema(textSchema),
  thumbnailUrl: createLenientSchema(httpUrlSchema),
});

const descriptionSchema = detailsSchema.extend({
  durationMs: quantitySchema,
  subtitles: createLenientSchema(
    createListSchema(
      z.object({ url: httpUrlSchema, label: textSchema }),
      MAX_SUBTITLES_PER_REPORT,
    ),
  ),
});

const sourceSchema = z.object({
  url: httpUrlSchema,
  manifestText: z.string().min(1).optional(),
  format: createLenientSchema(
    z.enum(['mp4', 'webm', 'm4a', 'mp3', 'hls', 'dash']),
  ),
  width: quantitySchema,
  height: quantitySchema,
  bitrate: quantitySchema,
  isFallback: z.boolean().optional(),
  isSliced: z.boolean().optional(),
});

const reportSchema = descriptionSchema.extend({
  origin: z.enum([
    'element',
    'json_ld',
    'open_graph',
    'json',
    'network',
    'link',
  ]),
  sources: createListSchema(sourceSchema, MAX_SOURCES_PER_REPORT),
  itemIds: createLenientSchema(
    createListSchema(textSchema, MAX_ITEM_IDS_PER_REPORT),
  ),
  playerId: createLenientSchema(textSchema),
});

const playerSchema = descriptionSchema.extend({
  id: textSchema,
  requestUrl: createLenientSchema(httpUrlSchema),
  isPlaying: z.boolean(),
  hasPlayed: z.boolean(),
  isAudible: z.boolean(),
  isProtected: z.boolean(),
  isLive: z.boolean(),
  visibleArea: z.number().nonnegative(),
});

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('page'), details: detailsSchema }),
  z.object({ type: z.literal('media'), report: reportSchema }),
  z.object({ type: z.literal('player'), player: playerSchema }),
  z.object({ type: z.literal('blocked'), host: textSchema }),
]);

const messageSchema = z.object({
  documentId: textSchema,
  isTopFrame: z.boolean(),
  frameUrl: httpUrlSchema,
  // Sent as a header value, so only printable ASCII is accepted.
  userAgent: createLenientSchema(textSchema.regex(/^[ -~]+$/)),
  events: createListSchema(eventSchema, MAX_EVENTS_PER_MESSAGE),
});

/** Validates data, which any page can post. Returns undefined unless it is a PageMessage. */
export function parsePageMessage(data: string): PageMessage | undefined {
  return data.length <= MAX_MESSAGE_LENGTH
    ? messageSchema.safeParse(parseJson(data)).data
    : undefined;
}
