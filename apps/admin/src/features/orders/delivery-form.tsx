import { hasErrorCode, readData, type Schemas } from '@islamic-all-one/api-client';
import { Button, Select, SimpleGrid, Stack, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '../../api/client';
import { ConflictAlert } from '../../ui/conflict-alert';
import { amountSchema, createValidator, focusFirstInvalidField } from '../../ui/form-errors';
import { LANGUAGES, TRANSLATED_LANGUAGES } from '../../ui/languages';
import { showSuccess } from '../../ui/notify';
import { SaveBar } from '../../ui/save-bar';
import { Section } from '../../ui/section';

type Settings = Schemas['ShopSettings'];

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const CURRENCY_OPTIONS = Intl.supportedValuesOf('currency').map((code) => ({
  value: code,
  label: `${currencyNames.of(code)} (${code})`,
}));

const areaSchema = z.string().trim().max(200, 'Use at most 200 characters.');
const settingsSchema = z.object({
  version: z.int().optional(),
  currency: z.string(),
  deliveryFee: amountSchema,
  deliveryArea: areaSchema,
  deliveryAreaTranslations: z.record(z.string(), areaSchema),
});

function createValues(settings: Settings): Settings {
  const emptyTranslations = Object.fromEntries(TRANSLATED_LANGUAGES.map(({ code }) => [code, '']));
  return {
    ...settings,
    deliveryAreaTranslations: { ...emptyTranslations, ...settings.deliveryAreaTranslations },
  };
}

function convertToSettings(values: Settings): Settings {
  const settings = settingsSchema.parse(values);
  const translations = Object.entries(settings.deliveryAreaTranslations).filter(([, text]) => text);
  return { ...settings, deliveryAreaTranslations: Object.fromEntries(translations) };
}

/** `latest` follows the server. The form keeps the version that it loaded until it saves. */
export function DeliveryForm({ latest }: { latest: Settings }): ReactNode {
  const form = useForm({
    initialValues: createValues(latest),
    validate: createValidator(settingsSchema),
  });

  function loadSettings(settings: Settings): void {
    form.setInitialValues(createValues(settings));
    form.reset();
  }

  const save = useMutation({
    mutationFn: (values: Settings) =>
      readData(api.PUT('/admin/shop/settings', { body: convertToSettings(values) })),
    meta: { showsConflictInline: true },
    onSuccess(savedSettings) {
      loadSettings(savedSettings);
      showSuccess('The delivery settings are saved.');
    },
  });
  const saveOverLatest = form.onSubmit(
    (values) => save.mutate({ ...values, version: latest.version }),
    focusFirstInvalidField,
  );

  return (
    <form
      noValidate
      onSubmit={form.onSubmit((values) => save.mutate(values), focusFirstInvalidField)}
    >
      <Stack>
        {hasErrorCode(save.error, 'version_conflict') && (
          <ConflictAlert
            onOverwrite={() => saveOverLatest()}
            onLoadLatest={() => {
              loadSettings(latest);
              save.reset();
            }}
          />
        )}
        <Section title="Fee and currency">
          <SimpleGrid cols={{ base: 1, sm: 2 }}>
            <TextInput
              label="Delivery fee"
              description="Added once to each order. Enter 0 for free delivery."
              inputMode="decimal"
              {...form.getInputProps('deliveryFee')}
            />
            <Select
              label="Currency"
              description="It can change only while every product is archived."
              searchable
              allowDeselect={false}
              data={CURRENCY_OPTIONS}
              {...form.getInputProps('currency')}
            />
          </SimpleGrid>
        </Section>
        <Section
          title="Delivery area"
          description="Where you deliver. If a translation is empty, shoppers see the English."
        >
          <SimpleGrid cols={{ base: 1, sm: 2, lg: 4 }}>
            {LANGUAGES.map(({ code, name, direction }) => (
              <Textarea
                key={code}
                label={name}
                lang={code}
                dir={direction}
                autosize
                minRows={2}
                {...form.getInputProps(
                  code === 'en' ? 'deliveryArea' : `deliveryAreaTranslations.${code}`,
                )}
              />
            ))}
          </SimpleGrid>
        </Section>
        <SaveBar isDirty={form.isDirty()} hasErrors={Object.keys(form.errors).length > 0}>
          <Button type="submit" loading={save.isPending}>
            Save settings
          </Button>
        </SaveBar>
      </Stack>
    </form>
  );
}
