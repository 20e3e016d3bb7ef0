import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TrainingList, useProducts } from '@/assistant';
import {
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  NoResults,
  Row,
  Screen,
  SCREEN_MARGIN,
  SearchField,
  spacing,
  StackHeader,
} from '@/design';
import { formatPesos } from '@/format';
import type { ScreenProps } from '@/navigation';
import { useDebouncedValue } from '@/state';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>) {
  const { t } = useTranslation('assistant');
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const products = useProducts(searchText);
  const addAction = { label: t('products.add'), onPress: () => navigation.navigate('ProductForm') };
  const importAction = {
    label: t('import.title'),
    onPress: () => navigation.navigate('ProductImport'),
  };

  const isCatalogEmpty =
    products.query.isSuccess &&
    !products.query.isPlaceholderData &&
    products.items.length === 0 &&
    text === '' &&
    searchText === '';
  const formatPrice = (priceCOP: number) =>
    priceCOP === 0 ? t('products.free') : formatPesos(priceCOP);

  const empty = searchText ? (
    <NoResults query={searchText} onClear={() => setText('')} />
  ) : (
    <EmptyState
      icon={ShoppingBag}
      title={t('products.emptyTitle')}
      message={t('products.emptyMessage')}
      action={addAction}
      secondaryAction={importAction}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('products.title')}
          actions={
            <Row gap="none">
              <IconButton icon={FileUp} {...importAction} />
              <IconButton icon={Plus} {...addAction} />
            </Row>
          }
        />
      }
    >
      {!isCatalogEmpty && (
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t('products.search')}
          style={styles.search}
        />
      )}
      <TrainingList
        list={products}
        empty={empty}
        renderRow={product => (
          <ListRow
            title={product.name}
            subtitle={product.description}
            value={product.inStock ? formatPrice(product.priceCOP) : undefined}
            trailing={!product.inStock && <Badge tone="warning" label={t('products.soldOut')} />}
            onPress={() => navigation.navigate('ProductForm', { product })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.sm },
});
