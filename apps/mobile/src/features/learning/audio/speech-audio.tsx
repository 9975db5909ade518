import { useQuery } from '@tanstack/react-query';
import { SpeakerSlashIcon } from 'phosphor-react-native/src/icons/SpeakerSlash';
import type { ReactNode } from 'react';
import { selectArabicVoice } from '../../../domain/learning';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { Icon, Row, Text } from '../../../ui';
import { VoiceControl } from './voice-control';

/** Offers the phone's Arabic voice, or says that the phone has none. */
export function SpeechAudio({ title, text }: { title: string; text: string }): ReactNode {
  const { t } = useLocalization();
  const { speechSynthesizer } = useServices();
  const { data: voice, isPending } = useQuery({
    queryKey: ['speechVoices'],
    queryFn: () => speechSynthesizer.listVoices(),
    select: selectArabicVoice,
    // The user may install a voice in the phone's settings and come back.
    refetchOnWindowFocus: 'always',
  });

  if (isPending) return null;
  if (voice) return <VoiceControl title={title} text={text} voiceId={voice.id} />;
  return (
    <Row>
      <Icon icon={SpeakerSlashIcon} size={20} color="textMuted" />
      <Text variant="caption" color="textMuted" style={{ flex: 1 }}>
        {t('learning.audio.noVoice')}
      </Text>
    </Row>
  );
}
