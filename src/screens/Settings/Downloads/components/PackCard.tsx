import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, IconButton, IconTile, ProgressBar, Row } from '../../../../components/atoms';
import { useRequestConfirmation } from '../../../../context/ConfirmationContext';
import { useRuntime } from '../../../../context/RuntimeContext';
import { canAccessLevel } from '../../../../domain/access';
import type { Level } from '../../../../domain/levels';
import { useIsPremium, useRequireLevel } from '../../../../hooks/access/useAccess';
import { useShowError } from '../../../../hooks/app/useAppMutation';
import { useIsOnline } from '../../../../hooks/app/useIsOnline';
import { useObservable } from '../../../../hooks/app/useObservable';
import { formatMegabytes } from '../../../../i18n/formatters';
import { LEVEL_TONES } from '../../../../theme/activities';
import { useDownloadPack, useRemotePacksQuery } from '../hooks/useDownloads';

export function PackCard({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  const { packs } = useRuntime();
  const isOnline = useIsOnline();
  const isUnlocked = canAccessLevel(level, useIsPremium());
  const requireLevel = useRequireLevel();
  const requestConfirmation = useRequestConfirmation();
  const showError = useShowError();
  const downloadPack = useDownloadPack();
  const remotePacks = useRemotePacksQuery().data;
  const remotePack = remotePacks?.find(pack => pack.level === level);
  const { installedPack, download } = useObservable(packs.states)[level];
  const hasUpdate = installedPack && remotePack && installedPack.sha256 !== remotePack.sha256;

  const startDownload = (): void => requireLevel(level, () => downloadPack(level));
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: t('downloads.delete', { level }),
      message: t('downloads.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => void packs.deletePack(level).catch(showError),
    });

  function formatStatus(): string {
    const size = formatMegabytes(remotePack?.bytes ?? 0);
    const downloadedSize = formatMegabytes(download?.downloadedByteCount ?? 0);
    if (download?.failure === 'interrupted') return t('downloads.interrupted', { downloadedSize });
    if (download?.failure) return t(`downloads.failures.${download.failure}`);
    if (download) return t('downloads.downloading', { downloadedSize, size });
    if (hasUpdate) return t('downloads.updateAvailable', { size });
    if (installedPack) return t('downloads.ready', { size: formatMegabytes(installedPack.byteCount) });
    if (remotePack) return size;
    return t(remotePacks ? 'downloads.notAvailable' : 'downloads.notDownloaded');
  }

  function renderAction(): ReactNode {
    if (download)
      return (
        <IconButton
          variant="muted"
          icon="close"
          label={t('downloads.cancel', { level })}
          onPress={() => void packs.cancelDownload(level).catch(showError)}
        />
      );
    if (installedPack)
      return (
        <IconButton variant="muted" icon="trash" label={t('downloads.delete', { level })} onPress={confirmDeletion} />
      );
    return (
      remotePack && (
        <IconButton
          variant={isUnlocked ? 'accent' : 'muted'}
          icon={isUnlocked ? 'download' : 'lock'}
          label={t('downloads.download', { level })}
          isDisabled={!isOnline}
          onPress={startDownload}
        />
      )
    );
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile text={level} tone={LEVEL_TONES[level]} />
        <Column isFlexible>
          <AppText variant="label">{t('downloads.pack', { level })}</AppText>
          <AppText variant="caption" color={download?.failure ? 'red' : 'neutral'}>
            {formatStatus()}
          </AppText>
        </Column>
        {renderAction()}
      </Row>
      {download && remotePack && (
        <ProgressBar
          value={download.downloadedByteCount}
          maxValue={remotePack.bytes}
          tone={download.failure ? 'red' : 'lime'}
        />
      )}
      {download?.failure && (
        <Button isCompact icon="forward" label={t('common.retry')} isDisabled={!isOnline} onPress={startDownload} />
      )}
      {hasUpdate && !download && (
        <Button
          isCompact
          icon="download"
          label={t('downloads.update')}
          isDisabled={!isOnline}
          onPress={startDownload}
        />
      )}
    </Card>
  );
}
