import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Divider, InlineError, ListRow, ListSkeleton, spacing, Text } from '@/design';
import { useAppNavigation } from '@/navigation';

import { useFillQuickReply, useQuickReplies } from './queries';
import { searchQuickReplies } from './shortcuts';

const MAX_SUGGESTION_COUNT = 30;

interface QuickReplySuggestionsProps {
  query: string;
  contactName: string;
  onSelect: (text: string) => void;
}

export function QuickReplySuggestions({
  query,
  contactName,
  onSelect,
}: QuickReplySuggestionsProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const repliesQuery = useQuickReplies();
  const fillReply = useFillQuickReply(contactName);
  const matches = searchQuickReplies(repliesQuery.data ?? [], query).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {repliesQuery.isLoading && <ListSkeleton rowCount={2} hasAvatar={false} />}
        {!repliesQuery.data && !repliesQuery.isLoading && (
          <InlineError onRetry={() => void repliesQuery.refetch()} />
        )}
        {matches.map(({ id, shortcut, body }) => (
          <ListRow
            key={id}
            title={`/${shortcut}`}
            subtitle={fillReply(body)}
            hasChevron={false}
            onPress={() => onSelect(fillReply(body))}
            style={styles.row}
          />
        ))}
        {repliesQuery.data && matches.length === 0 && (
          <Text color="textMuted" align="center" style={styles.noMatch}>
            {t(repliesQuery.data.length > 0 ? 'quickReplies.noMatch' : 'quickReplies.none')}
          </Text>
        )}
      </ScrollView>
      <Button
        variant="link"
        icon={Settings2}
        label={t('quickReplies.manage')}
        onPress={() => navigation.navigate('QuickReplies')}
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: 200 },
  row: { paddingHorizontal: spacing.xs },
  noMatch: { paddingTop: spacing.sm },
});
