import { Drawer, Paper, SegmentedControl, Stack } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { type Language, LANGUAGES } from '../../../ui/languages';
import type { EditableKind } from '../content-kinds';
import type { ContentDocument } from '../document';
import { CoursePreview } from './course-preview';
import { DuaPreview } from './dua-preview';
import { HadithPreview } from './hadith-preview';

const PREVIEW_BY_KIND = { hadith: HadithPreview, dua: DuaPreview, course: CoursePreview };
const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

interface PreviewDrawerProps {
  kind: EditableKind;
  values: ContentDocument;
  isOpen: boolean;
  onClose(): void;
}

/** Shows the unsaved values at a phone's width. */
export function PreviewDrawer({ kind, values, isOpen, onClose }: PreviewDrawerProps): ReactNode {
  const [languageCode, setLanguageCode] = useState<Language['code']>('en');
  const Preview = PREVIEW_BY_KIND[kind];
  return (
    <Drawer
      opened={isOpen}
      onClose={onClose}
      position="right"
      size={440}
      padding="lg"
      title="Preview"
      styles={{ title: { fontWeight: 600 } }}
    >
      <SegmentedControl
        aria-label="Language"
        fullWidth
        mb="md"
        data={LANGUAGE_OPTIONS}
        value={languageCode}
        onChange={(code) => setLanguageCode(code as Language['code'])}
      />
      <Paper
        withBorder
        bg="var(--app-background)"
        radius={28}
        p="md"
        mih={560}
        lang={languageCode}
        dir={languageCode === 'ar' ? 'rtl' : 'ltr'}
        className="user-text"
      >
        <Stack gap="sm">
          <Preview document={values} languageCode={languageCode} />
        </Stack>
      </Paper>
    </Drawer>
  );
}
