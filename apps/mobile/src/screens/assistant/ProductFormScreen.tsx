import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { productSchema, useDeleteProduct, useSaveProduct } from '@/assistant';
import { FormMoneyField, FormSwitchField, FormTextField } from '@/design';
import { EditorScreen } from '@/forms';
import type { ScreenProps } from '@/navigation';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const { t } = useTranslation('assistant');
  const product = route.params?.product;
  const saveProduct = useSaveProduct(product?.id);
  const deleteProduct = useDeleteProduct();
  const form = useForm({
    resolver: zodResolver(productSchema),
    defaultValues: {
      name: product?.name ?? '',
      priceCOP: product?.priceCOP ?? null,
      description: product?.description ?? '',
      inStock: product?.inStock ?? true,
    },
  });

  return (
    <EditorScreen
      form={form}
      namespace="assistant"
      title={t(product ? 'products.editTitle' : 'products.newTitle')}
      onSave={values => saveProduct.mutateAsync(values)}
      deletion={
        product && {
          label: t('products.delete'),
          question: t('products.deleteQuestion', { name: product.name }),
          message: t('products.deleteMessage'),
          run: () => deleteProduct.mutateAsync(product.id),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('products.name')}
        hint={t('products.nameHint')}
      />
      <FormMoneyField control={form.control} name="priceCOP" label={t('products.price')} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('products.description')}
        multiline
      />
      <FormSwitchField
        control={form.control}
        name="inStock"
        label={t('products.inStock')}
        hint={t('products.inStockHint')}
      />
    </EditorScreen>
  );
}
