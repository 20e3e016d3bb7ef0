import { z } from 'zod';

const localFileSchema = z.object({
  uri: z.string(),
  name: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

const outboxFileSchema = z.object({
  file: localFileSchema,
  /** Set once the upload succeeds, so that a retry does not upload again. */
  attachmentId: z.string().optional(),
  voice: z.object({ durationSec: z.number(), waveform: z.array(z.number()) }).optional(),
});

const forwardedAttachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});

export const quoteSchema = z.object({
  messageId: z.string(),
  authorName: z.string(),
  text: z.string(),
});

const emailFieldsSchema = z.object({
  mode: z.enum(['new', 'reply', 'forward']),
  parentMessageId: z.string().optional(),
  to: z.array(z.string()),
  cc: z.array(z.string()),
  subject: z.string(),
  forwardedAttachmentIds: z.array(z.string()),
});

export const outboxItemSchema = z.object({
  /** The server's idempotency key. */
  clientId: z.string(),
  /** Null for an email that starts a conversation. */
  conversationId: z.string().nullable(),
  createdAt: z.string(),
  body: z.string(),
  files: z.array(outboxFileSchema),
  forwardedAttachment: forwardedAttachmentSchema.optional(),
  quote: quoteSchema.nullish(),
  isNote: z.boolean().optional(),
  email: emailFieldsSchema.optional(),
  /** Why the item was refused. A refused item waits for the user and blocks no other. */
  errorCode: z.string().nullable(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;
export type OutboxFile = z.infer<typeof outboxFileSchema>;
export type Quote = z.infer<typeof quoteSchema>;

/** Unique within a workspace; not a secret. */
export function createClientId(): string {
  const createRandomPart = () => Math.random().toString(36).slice(2);
  return `${Date.now().toString(36)}-${createRandomPart()}${createRandomPart()}`;
}
