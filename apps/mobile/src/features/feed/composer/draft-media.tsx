import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_IMAGE_COUNT, type PostDraft } from '../../../domain/feed';
import { useLocalization } from '../../../i18n';
import { useServices } from '../../../services';
import { useStore } from '../../../store';
import { addDraftImages, addDraftVideo, removeDraftFile } from '../../../tasks/feed/post-draft';
import { Button, Row, Text, useRunAction } from '../../../ui';
import { DraftPreview } from './draft-preview';
import type { Transfer } from './use-transfer';

interface DraftMediaProps extends Pick<PostDraft, 'files' | 'hasVideo'> {
  transfer: Transfer;
}

/** The draft's images or video, and the buttons that add them. */
export function DraftMedia({ files, hasVideo, transfer }: DraftMediaProps): ReactNode {
  const { t } = useLocalization();
  const context = { services: useServices(), store: useStore() };
  const { mediaPicker } = context.services;
  const runAction = useRunAction();
  const isBusy = transfer.activity !== null;
  const previewFiles = hasVideo ? files.slice(1) : files;

  async function pickImages(): Promise<void> {
    const images = await mediaPicker.pickMedia('image', MAX_IMAGE_COUNT - files.length);
    await transfer.runTransfer('preparing', (options) => addDraftImages(context, images, options));
  }

  async function pickVideo(): Promise<void> {
    const [video] = await mediaPicker.pickMedia('video', 1);
    if (video)
      await transfer.runTransfer('preparing', (options) => addDraftVideo(context, video, options));
  }

  return (
    <>
      {previewFiles.length > 0 && (
        <Row style={styles.wrap}>
          {previewFiles.map(({ fileName }, index) => (
            <DraftPreview
              key={fileName}
              fileName={fileName}
              isVideo={hasVideo}
              removeLabel={
                hasVideo
                  ? t('feed.composer.removeVideo')
                  : t('feed.composer.removePhoto', { position: index + 1 })
              }
              isDisabled={isBusy}
              onRemove={() => runAction(() => removeDraftFile(context, fileName))}
            />
          ))}
        </Row>
      )}
      <Row style={styles.wrap}>
        <Button
          variant="secondary"
          icon={ImagesIcon}
          label={t('feed.composer.addPhotos')}
          isDisabled={isBusy || hasVideo || files.length >= MAX_IMAGE_COUNT}
          onPress={() => runAction(pickImages)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={VideoCameraIcon}
          label={t('feed.composer.addVideo')}
          isDisabled={isBusy || files.length > 0}
          onPress={() => runAction(pickVideo)}
          style={styles.button}
        />
      </Row>
      <Text variant="label" color="textMuted">
        {t('feed.composer.mediaHint', { imageCount: MAX_IMAGE_COUNT })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
