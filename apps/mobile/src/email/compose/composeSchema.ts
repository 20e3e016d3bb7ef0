import { z } from 'zod';

import type { Attachment, Message } from '@/api/generated';
import { zEmailInput } from '@/api/generated/zod.gen';
import { MAX_ATTACHMENT_BYTES } from '@/attachments';
import { i18n } from '@/i18n';
import type { LocalFile } from '@/native';
import type { OutboxInput } from '@/outbox';

import { getReplyAllRecipients, getReplyRecipients, splitAddresses } from './recipients';

export type ComposeMode = 'new' | 'reply' | 'replyAll' | 'forward';

export type ComposeSource =
  { mode: 'new'; address?: string | null } | { mode: Exclude<ComposeMode, 'new'>; parent: Message };

const MAX_SUBJECT_LENGTH = 250;
/** Leaves room for the header that the server adds to a forward. */
const MAX_BODY_LENGTH = 30_000;
const { shape } = zEmailInput;

function createRecipientsSchema(isRequired: boolean, ownAddress: string) {
  return z
    .string()
    .transform(splitAddresses)
    .superRefine((addresses, context) => {
      const invalidAddress = addresses.find(
        address => !z.regexes.html5Email.test(address) || !/@.+\./.test(address),
      );
      if (invalidAddress) {
        context.addIssue(
          i18n.t('email:fieldErrors.invalid_recipient', { address: invalidAddress }),
        );
      } else if (isRequired && addresses.length === 0) {
        context.addIssue(i18n.t('email:fieldErrors.recipient_required'));
      } else if (isRequired && addresses.every(address => address === ownAddress)) {
        context.addIssue(i18n.t('email:fieldErrors.own_address'));
      } else if (!shape.cc.safeParse(addresses).success) {
        context.addIssue(i18n.t('email:fieldErrors.too_many_recipients'));
      }
    });
}

/** An email waits in the offline queue, so the form checks all that the server would refuse. */
export function createComposeSchema(mode: ComposeMode, ownAddress: string, maxFileCount: number) {
  return z
    .object({
      to: createRecipientsSchema(true, ownAddress),
      cc: createRecipientsSchema(false, ownAddress),
      subject: z.string().trim().max(MAX_SUBJECT_LENGTH),
      body: z.string().trim().max(MAX_BODY_LENGTH),
      files: z.array(z.custom<LocalFile>()),
      forwardedAttachments: z.array(z.custom<Attachment>()),
    })
    .superRefine(({ body, files, forwardedAttachments }, context) => {
      const fileCount = files.length + forwardedAttachments.length;
      if (fileCount > maxFileCount) {
        const message = i18n.t('email:fieldErrors.too_many_files');
        context.addIssue({ code: 'custom', path: ['files'], message });
      }
      const totalBytes = [...files, ...forwardedAttachments].reduce(
        (sum, file) => sum + file.sizeBytes,
        0,
      );
      if (totalBytes > MAX_ATTACHMENT_BYTES) {
        const message = i18n.t('email:fieldErrors.files_too_large');
        context.addIssue({ code: 'custom', path: ['files'], message });
      }
      if (mode !== 'forward' && !body && fileCount === 0) {
        const message = i18n.t('email:fieldErrors.content_required');
        context.addIssue({ code: 'custom', path: ['body'], message });
      }
    });
}

type ComposeSchema = ReturnType<typeof createComposeSchema>;
export type ComposeValues = z.input<ComposeSchema>;
export type ValidComposeValues = z.output<ComposeSchema>;

function addPrefix(prefix: 'Re:' | 'Fwd:', subject: string): string {
  const hasPrefix = subject.toLowerCase().startsWith(prefix.toLowerCase());
  return hasPrefix ? subject : `${prefix} ${subject}`.trim().slice(0, MAX_SUBJECT_LENGTH);
}

export function getInitialValues(source: ComposeSource, ownAddress: string): ComposeValues {
  const values = { to: '', cc: '', subject: '', body: '', files: [], forwardedAttachments: [] };
  if (source.mode === 'new') {
    return { ...values, to: source.address ?? '' };
  }
  const { mode, parent } = source;
  const subject = parent.details.email?.subject ?? '';
  if (mode === 'forward') {
    const forwardedAttachments = parent.attachments.filter(({ state }) => state === 'ready');
    return { ...values, subject: addPrefix('Fwd:', subject), forwardedAttachments };
  }
  const getRecipients = mode === 'reply' ? getReplyRecipients : getReplyAllRecipients;
  const { to, cc } = getRecipients(parent, ownAddress);
  return { ...values, to: to.join(', '), cc: cc.join(', '), subject: addPrefix('Re:', subject) };
}

/** Empty unless the email answers a customer. */
export function getAddresseeName(source: ComposeSource): string {
  const isReply = source.mode === 'reply' || source.mode === 'replyAll';
  return isReply && source.parent.direction === 'in'
    ? (source.parent.details.email?.fromName ?? '')
    : '';
}

export function toOutboxInput(source: ComposeSource, values: ValidComposeValues): OutboxInput {
  const parent = source.mode === 'new' ? undefined : source.parent;
  const mode = source.mode === 'replyAll' ? 'reply' : source.mode;
  return {
    conversationId: parent && mode === 'reply' ? parent.conversationId : null,
    body: values.body,
    files: values.files.map(file => ({ file })),
    email: {
      mode,
      parentMessageId: parent?.id,
      to: values.to,
      cc: values.cc,
      subject: values.subject,
      forwardedAttachmentIds: values.forwardedAttachments.map(({ id }) => id),
    },
  };
}
