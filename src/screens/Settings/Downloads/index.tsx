import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconTile } from '../../../components/atoms';
import { ListCard, ListRow, Notice, OfflineBanner } from '../../../components/molecules';
import { Screen } from '../../../components/templates';
import { LEVELS } from '../../../domain/levels';
import { useIsOnline } from '../../../hooks/app/useIsOnline';
import { formatError, formatMegabytes } from '../../../i18n/formatters';
import { PackCard } from './components/PackCard';
import { useContentUpdate, useRemotePacksQuery } from './hooks/useDownloads';

function ContentUpdateCard(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { update, isDownloading, downloadUpdate } = useContentUpdate();
  if (!update) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="book" tone="orange" />}
        title={t('downloads.content')}
        subtitle={
          update.status === 'available'
            ? t('downloads.updateAvailable', { size: formatMegabytes(update.remoteFile.bytes) })
            : t(`downloads.contentStatus.${update.status}`)
        }
        action={
          update.status === 'available' && (
            <Button
              isCompact
              label={t('downloads.update')}
              isDisabled={!isOnline}
              isLoading={isDownloading}
              onPress={downloadUpdate}
            />
          )
        }
      />
    </ListCard>
  );
}

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useRemotePacksQuery();
  return (
    <Screen title={t('downloads.title')}>
      <OfflineBanner feature="downloads" />
      {error && (
        <Notice
          tone="red"
          icon="alert"
          message={formatError(t, error)}
          action={{ label: t('common.reload'), onPress: () => void refetch() }}
        />
      )}
      <AppText color="neutral">{t('downloads.hint')}</AppText>
      {LEVELS.map(level => (
        <PackCard key={level} level={level} />
      ))}
      <ContentUpdateCard />
      <Notice message={t('downloads.synthesized')} />
    </Screen>
  );
}
