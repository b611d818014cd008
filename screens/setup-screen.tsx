import type { ReactNode } from 'react';
import { DownloadFailureNotice } from '@/components/media/download-failure-notice';
import { SetupDownload } from '@/components/setup/setup-download';
import { SetupForm } from '@/components/setup/setup-form';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useSetup } from '@/hooks/use-setup';
import { useWeightForm } from '@/hooks/use-weight-form';
import { formatMegabytes } from '@/lib/format';

export function SetupScreen(): ReactNode {
  const { media, hasRetryFailed, startDownload, finishSetup } = useSetup();
  const { control, saveWeight } = useWeightForm();
  const { status, failure, receivedBytes, totalBytes } = media;

  const failureFooter = failure && (
    <>
      <DownloadFailureNotice failure={failure} />
      <Button icon="refresh" label="Retry" onPress={() => saveWeight(startDownload)} />
      {hasRetryFailed && (
        <Button
          variant="plain"
          label="Start without videos"
          onPress={() => saveWeight(finishSetup)}
        />
      )}
    </>
  );

  const showsForm = status === 'idle' || (status === 'failed' && totalBytes === 0);
  if (showsForm) {
    const sizeSuffix = totalBytes > 0 ? ` · ${formatMegabytes(totalBytes)}` : '';
    const downloadButton = (
      <Button
        icon="cloud-download-outline"
        label={`Download sessions${sizeSuffix}`}
        onPress={() => saveWeight(startDownload)}
      />
    );
    return (
      <Screen footer={failureFooter ?? downloadButton}>
        <SetupForm control={control} />
      </Screen>
    );
  }
  return (
    <Screen isCentered footer={failureFooter}>
      <SetupDownload receivedBytes={receivedBytes} totalBytes={totalBytes} />
    </Screen>
  );
}
