import { readData } from '@islamic-all-one/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, Sheet } from '../../../ui';
import { createCommunityQuery } from './community-query';
import { RulesList } from './rules-list';

interface RulesPrompt {
  /** Opens `rulesSheet` unless the user has accepted the rules. Resolves to false if they decline. */
  ensureRulesAccepted(): Promise<boolean>;
  rulesSheet: ReactNode;
}

export function useRulesPrompt(): RulesPrompt {
  const { t } = useLocalization();
  const { api } = useServices();
  const queryClient = useQueryClient();
  const [prompt, setPrompt] = useState<{ resolve(isAccepted: boolean): void } | null>(null);

  async function ensureRulesAccepted(): Promise<boolean> {
    const query = createCommunityQuery({ api });
    const community = await queryClient.fetchQuery(query);
    if (community.hasAcceptedRules) return true;
    const isAccepted = await new Promise<boolean>((resolve) => setPrompt({ resolve }));
    setPrompt(null);
    if (!isAccepted) return false;
    await readData(api.PUT('/community/rule-acceptance'));
    queryClient.setQueryData(query.queryKey, { ...community, hasAcceptedRules: true });
    return true;
  }

  return {
    ensureRulesAccepted,
    rulesSheet: (
      <Sheet
        title={t('feed.rules.title')}
        isOpen={prompt !== null}
        onClose={() => prompt?.resolve(false)}
        footer={<Button label={t('feed.rules.accept')} onPress={() => prompt?.resolve(true)} />}
      >
        <RulesList />
      </Sheet>
    ),
  };
}
