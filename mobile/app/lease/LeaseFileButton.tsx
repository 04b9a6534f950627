import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { loadMediaFile } from '@/app/media/media-files';
import { PhotoViewer } from '@/app/media/PhotoViewer';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';

/** Downloads to the document directory, so a file that was opened once stays available offline. */
export function LeaseFileButton({ fileKey, title }: { fileKey: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const { device } = useAppRuntime();
  const userRuntime = useUserRuntime();
  const [imageUri, setImageUri] = useState<string | null>(null);

  async function openDocument(): Promise<void> {
    const uri = await loadMediaFile(userRuntime, device.documentFiles, fileKey);
    if (fileKey.endsWith('.pdf')) await device.documentService.openFile({ uri, mimeType: 'application/pdf' });
    else setImageUri(uri);
  }

  return (
    <>
      <Button
        variant="link"
        icon="file-text"
        label={t('lease.openDocument')}
        accessibilityLabel={`${t('lease.openDocument')}: ${title}`}
        onPress={openDocument}
      />
      {imageUri !== null && <PhotoViewer uri={imageUri} label={title} onClose={() => setImageUri(null)} />}
    </>
  );
}
