import Forward from 'lucide-react-native/icons/forward';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Message } from '@/api/generated';
import { Button, IconButton, Row } from '@/design';
import { useAppNavigation } from '@/navigation';

/** Below this width, in units of the text size, the three labels do not fit on one line. */
const MIN_LABELLED_WIDTH = 375;

interface ReplyActionsProps {
  message: Message;
  isCompact?: boolean;
}

export function ReplyActions({ message, isCompact = false }: ReplyActionsProps) {
  const { t } = useTranslation('email');
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForLabels = width / fontScale >= MIN_LABELLED_WIDTH;
  const createAction = (mode: 'reply' | 'replyAll' | 'forward') => ({
    label: t(`actions.${mode}`),
    onPress: () => navigation.navigate('EmailCompose', { mode, parent: message }),
  });
  const reply = { ...createAction('reply'), icon: Reply };
  const replyAll = { ...createAction('replyAll'), icon: ReplyAll };
  const forward = { ...createAction('forward'), icon: Forward };

  if (isCompact) {
    return (
      <Row gap="none">
        {[reply, replyAll, forward].map(action => (
          <IconButton key={action.label} {...action} color="textMuted" />
        ))}
      </Row>
    );
  }
  return (
    <Row>
      <Button {...reply} size="small" style={styles.reply} />
      {hasRoomForLabels ? (
        <>
          <Button
            {...replyAll}
            label={t('actions.replyAllShort')}
            accessibilityLabel={replyAll.label}
            variant="secondary"
            size="small"
            style={styles.secondary}
          />
          <Button {...forward} variant="secondary" size="small" style={styles.secondary} />
        </>
      ) : (
        <>
          <IconButton {...replyAll} variant="raised" />
          <IconButton {...forward} variant="raised" />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  reply: { flex: 1, minHeight: 48 },
  secondary: { minHeight: 48, paddingHorizontal: 10 },
});
