import {
  Button,
  Grid,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  Stack,
  Textarea,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { focusFirstInvalidField } from '../../ui/form-errors';
import { listOptions } from '../../ui/format';
import { TRANSLATED_LANGUAGES } from '../../ui/languages';
import { SaveBar } from '../../ui/save-bar';
import { Section } from '../../ui/section';
import { CATEGORY_LABELS } from './categories';
import { IMAGE_UPLOAD_KEY, ProductImages } from './product-images';
import type { ProductValues } from './product-values';

interface ProductFormProps {
  form: UseFormReturnType<ProductValues>;
  currency: string | undefined;
  isSaving: boolean;
  onSave(values: ProductValues): void;
}

export function ProductForm({ form, currency, isSaving, onSave }: ProductFormProps): ReactNode {
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;
  return (
    <form noValidate onSubmit={form.onSubmit((values) => onSave(values), focusFirstInvalidField)}>
      <Stack>
        <Grid>
          <Grid.Col span={{ base: 12, md: 8 }}>
            <Stack>
              <Section title="Details">
                <TextInput label="Name" {...form.getInputProps('name')} />
                <Textarea
                  label="Description"
                  autosize
                  minRows={3}
                  {...form.getInputProps('description')}
                />
              </Section>
              <ProductImages
                urls={form.values.images}
                onChange={(update) => form.setFieldValue('images', update)}
              />
            </Stack>
          </Grid.Col>
          <Grid.Col span={{ base: 12, md: 4 }}>
            <Section title="Price and stock">
              <TextInput
                label="Price"
                inputMode="decimal"
                rightSection={currency}
                rightSectionWidth={52}
                rightSectionProps={{ style: { fontSize: 14 } }}
                {...form.getInputProps('price')}
              />
              <NumberInput
                label="In stock"
                description="Sales made while this page is open are kept."
                allowDecimal={false}
                allowNegative={false}
                hideControls
                {...form.getInputProps('stock')}
              />
              <NativeSelect
                label="Category"
                data={listOptions(CATEGORY_LABELS)}
                {...form.getInputProps('category')}
              />
              <TextInput
                label="Product code"
                description="Your own code (SKU). Imports match on it."
                {...form.getInputProps('sku')}
              />
            </Section>
          </Grid.Col>
        </Grid>
        <Section
          title="Translations"
          description="Where a translation is empty, shoppers see the text above."
        >
          <SimpleGrid cols={{ base: 1, md: 3 }}>
            {TRANSLATED_LANGUAGES.map(({ code, name, direction }) => (
              <Stack key={code}>
                <TextInput
                  label={`${name} name`}
                  lang={code}
                  dir={direction}
                  {...form.getInputProps(`translations.${code}.name`)}
                />
                <Textarea
                  label={`${name} description`}
                  lang={code}
                  dir={direction}
                  autosize
                  minRows={3}
                  {...form.getInputProps(`translations.${code}.description`)}
                />
              </Stack>
            ))}
          </SimpleGrid>
        </Section>
        <SaveBar
          isDirty={form.isDirty() || isUploading}
          hasErrors={Object.keys(form.errors).length > 0}
        >
          <Button type="submit" loading={isSaving} disabled={isUploading}>
            Save product
          </Button>
        </SaveBar>
      </Stack>
    </form>
  );
}
