import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { normalizeSearchText } from '../../domain/search-text';
import { useLocalization } from '../../i18n';
import {
  Card,
  IconButton,
  Screen,
  SearchField,
  SectionTitle,
  ShortcutTile,
  SPACING,
  StateView,
} from '../../ui';
import { type Tool, TOOL_SECTIONS } from './tool-sections';

export function ToolsScreen(): ReactNode {
  const { t } = useLocalization();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);

  const queryWords = normalizeSearchText(query ?? '').split(' ');
  const matchesQuery = ({ name }: Tool): boolean => {
    // The English `name` lets a Latin keyboard find a tool in any language.
    const text = normalizeSearchText(
      `${name} ${t(`tools.names.${name}`)} ${t(`tools.keywords.${name}`)}`,
    );
    return queryWords.every((word) => text.includes(word));
  };
  const sections = TOOL_SECTIONS.map((section) => ({
    ...section,
    tools: [...section.tools].filter(matchesQuery),
  })).filter(({ tools }) => tools.length > 0);

  return (
    <Screen
      isTabRoot
      title={t('common.tabs.tools')}
      actions={
        query === null ? (
          <IconButton
            icon={MagnifyingGlassIcon}
            label={t('tools.search')}
            onPress={() => setQuery('')}
          />
        ) : (
          <IconButton icon={XIcon} label={t('common.close')} onPress={() => setQuery(null)} />
        )
      }
    >
      {query !== null && (
        <SearchField autoFocus label={t('tools.search')} value={query} onChangeText={setQuery} />
      )}
      {sections.map(({ name, tone, tools }) => (
        <Fragment key={name}>
          <SectionTitle>{t(`tools.sections.${name}`)}</SectionTitle>
          <Card isPadded={false} style={styles.grid}>
            {tools.map((tool) => (
              <ShortcutTile
                key={tool.name}
                icon={tool.icon}
                tone={tone}
                label={t(`tools.names.${tool.name}`)}
                onPress={() => router.push(tool.route)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      {sections.length === 0 && (
        <StateView
          icon={MagnifyingGlassIcon}
          title={t('tools.noMatch.title')}
          message={t('tools.noMatch.message')}
          action={{ label: t('tools.noMatch.action'), onPress: () => setQuery(null) }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
