import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Invitation } from '@/api/generated';
import { Button, Column, Panel, spacing, Text, useToast } from '@/design';
import { formatDate, useTimeZone } from '@/format';
import { useNative } from '@/native';
import { useSession } from '@/state';

/** `7KQ2M9XWRT` becomes `7KQ2M-9XWRT`. The server ignores the separator. */
function formatCode(code: string): string {
  return `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
}

/** An invitation's code, with the buttons that send it to the invited person. */
export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const { t } = useTranslation('team');
  const { clipboard, share } = useNative();
  const { workspace } = useSession();
  const showToast = useToast();
  const code = formatCode(invitation.code);
  const date = formatDate(invitation.expiresAt, useTimeZone());

  async function shareCode() {
    const values = { name: invitation.name, business: workspace.name, code, date };
    try {
      await share.shareText(t('invitation.message', values));
    } catch {
      showToast({ message: t('invitation.shareFailed'), tone: 'danger' });
    }
  }

  async function copyCode() {
    await clipboard.copyText(code);
    showToast({ message: t('invitation.copied') });
  }

  return (
    <Column gap="sm">
      <Panel tone="accent" style={styles.panel}>
        <Text variant="label" color="textMuted">
          {t('invitation.code')}
        </Text>
        <Text
          variant="title"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="invitation-code"
        >
          {code}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('invitation.validity', { date })}
        </Text>
      </Panel>
      <Button icon={Share} label={t('invitation.share')} onPress={shareCode} />
      <Button variant="secondary" icon={Copy} label={t('invitation.copy')} onPress={copyCode} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
    marginBottom: spacing.sm,
  },
});
