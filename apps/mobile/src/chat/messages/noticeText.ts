import type { Notice } from '@/api/generated';
import { i18n, NAMESPACES } from '@/i18n';

/** Each area translates its own notices, under `notices.<code>` of its namespace. */
export function getNoticeText({ code, values }: Notice): string {
  return i18n.t(`notices.${code}`, {
    ns: NAMESPACES,
    replace: values,
    defaultValue: i18n.t('chat:list.unknownNotice'),
  });
}
