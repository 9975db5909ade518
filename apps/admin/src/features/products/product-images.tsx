import { readData } from '@islamic-all-one/api-client';
import { Button, FileButton, Group, Image, Stack, Text } from '@mantine/core';
import { ImageIcon } from '@phosphor-icons/react';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { createFileRequest, uploadApi } from '../../api/client';
import { describeError } from '../../api/describe-error';
import { showFailure } from '../../ui/notify';
import { ReorderButtons } from '../../ui/reorder-buttons';
import { Section } from '../../ui/section';

export const IMAGE_UPLOAD_KEY = ['product-image-upload'];
const MAX_IMAGE_COUNT = 8;

interface ProductImagesProps {
  urls: string[];
  onChange(update: (urls: string[]) => string[]): void;
}

export function ProductImages({ urls, onChange }: ProductImagesProps): ReactNode {
  const resetPicker = useRef<() => void>(null);
  const freeCount = MAX_IMAGE_COUNT - urls.length;

  async function uploadImage(file: File): Promise<void> {
    try {
      const { url } = await readData(
        uploadApi.POST('/admin/media/products', createFileRequest(file)),
      );
      onChange((current) => [...current, url]);
    } catch (error) {
      showFailure(`${file.name}: ${describeError(error as Error)}`);
    }
  }

  const upload = useMutation({
    mutationKey: IMAGE_UPLOAD_KEY,
    async mutationFn(files: File[]) {
      if (files.length > freeCount)
        showFailure(`A product can have ${MAX_IMAGE_COUNT} photos, so the rest were left out.`);
      for (const file of files.slice(0, freeCount)) await uploadImage(file);
    },
    onSettled: () => resetPicker.current?.(),
  });

  function moveImage(url: string, toIndex: number): void {
    onChange((current) => current.filter((other) => other !== url).toSpliced(toIndex, 0, url));
  }

  return (
    <Section
      title="Photos"
      description="The first is the cover. Square photos look best."
      action={
        <FileButton
          multiple
          accept="image/jpeg,image/png,image/webp"
          resetRef={resetPicker}
          onChange={(files) => upload.mutate(files)}
        >
          {(props) => (
            <Button
              {...props}
              variant="light"
              leftSection={<ImageIcon />}
              loading={upload.isPending}
              disabled={freeCount === 0}
            >
              Add photos
            </Button>
          )}
        </FileButton>
      }
    >
      {urls.length === 0 && (
        <Text c="dimmed" size="sm">
          No photos yet. Add up to eight: JPEG, PNG or WebP, 10 MB each.
        </Text>
      )}
      {urls.length > 0 && (
        <Group>
          {urls.map((url, index) => (
            <Stack key={url} gap={4}>
              <Image
                src={`${url}/thumbnail`}
                alt={`Photo ${index + 1}`}
                w={128}
                h={128}
                radius="md"
              />
              <ReorderButtons
                isHorizontal
                itemName={`photo ${index + 1}`}
                index={index}
                itemCount={urls.length}
                onMove={(toIndex) => moveImage(url, toIndex)}
                onRemove={() => onChange((current) => current.filter((other) => other !== url))}
              />
            </Stack>
          ))}
        </Group>
      )}
    </Section>
  );
}
