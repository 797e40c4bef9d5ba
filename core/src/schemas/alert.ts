import { z } from 'zod'
import { instantSchema } from './common'
import { warningLevelSchema } from './fire'

const printableAsciiSchema = z.string().regex(/^[ -~]+$/, 'must be printable ASCII and not empty')

/** The body of `PUT /installation`. */
export const installationInputSchema = z.object({
  pushToken: printableAsciiSchema.max(2048).nullable(),
  platform: printableAsciiSchema.max(20),
})
export type InstallationInput = z.infer<typeof installationInputSchema>

/** The response of `PUT /installation`. The install id is a secret and is never returned. */
export const installationSchema = installationInputSchema.extend({
  createdAt: instantSchema,
  /** False if no worker has a push channel, in which case alerts reach only the history. */
  isPushChannelConfigured: z.boolean(),
})
export type Installation = z.infer<typeof installationSchema>

const alertContentSchema = z.object({
  id: z.string(),
  type: z.enum(['fire', 'pm25', 'test']),
  eventId: z.string().nullable(),
  warningLevel: warningLevelSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
})

/** An item of `GET /alerts`: one match of one place, newest first. */
export const alertLogSchema = alertContentSchema.extend({
  placeId: z.string(),
  /** Null until the channel accepts the push that carries this match. */
  sentAt: instantSchema.nullable(),
})
export type AlertLog = z.infer<typeof alertLogSchema>

/** One push. `id` is stable across retries. `eventId` and `placeIds[0]` belong to the leading match. */
export const pushPayloadSchema = alertContentSchema.extend({ placeIds: z.array(z.string()) })
export type PushPayload = z.infer<typeof pushPayloadSchema>
