import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState, Screen, SearchField, spacing, StackHeader } from '@/design';
import { SearchResults } from '@/inbox';

export function InboxSearchScreen() {
  const { t } = useTranslation('inbox');
  const [searchText, setSearchText] = useState('');

  const header = (
    <StackHeader>
      <SearchField
        autoFocus
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search.placeholder')}
        style={styles.field}
      />
    </StackHeader>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen header={header}>
        {searchText.trim() ? (
          <SearchResults searchText={searchText.trim()} onClear={() => setSearchText('')} />
        ) : (
          <EmptyState
            isCompact
            icon={Search}
            title={t('search.promptTitle')}
            message={t('search.promptMessage')}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { marginRight: spacing.sm },
});
