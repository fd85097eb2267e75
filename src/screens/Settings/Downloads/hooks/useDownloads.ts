import { useIsMutating, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiSchemas } from '../../../../api/types';
import { useRuntime } from '../../../../context/RuntimeContext';
import type { Level } from '../../../../domain/levels';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import {
  checkContentUpdate,
  downloadContentUpdate,
  type ContentUpdate,
} from '../../../../services/content/contentUpdates';

const CONTENT_UPDATE_KEY = ['contentUpdate'];

export function useRemotePacksQuery(): UseQueryResult<ApiSchemas['PackResponse'][]> {
  const { api } = useRuntime();
  return useQuery({ queryKey: ['packs'], queryFn: () => api.get('/packs') });
}

/** Reads the pack list again first, so that a retry after the pack changed downloads the new one. */
export function useDownloadPack(): (level: Level) => void {
  const { packs } = useRuntime();
  const { refetch } = useRemotePacksQuery();
  return useAppMutation({
    mutationFn: async (level: Level) => {
      const remotePack = (await refetch({ throwOnError: true })).data?.find(pack => pack.level === level);
      if (remotePack) await packs.downloadPack(level, remotePack);
    },
  }).mutate;
}

export function useContentUpdate(): {
  update: ContentUpdate | undefined;
  isDownloading: boolean;
  downloadUpdate: () => void;
} {
  const runtime = useRuntime();
  const { data: update, refetch } = useQuery({
    queryKey: CONTENT_UPDATE_KEY,
    queryFn: () => checkContentUpdate(runtime),
  });
  const download = useAppMutation({
    mutationKey: CONTENT_UPDATE_KEY,
    mutationFn: async () => {
      if (update?.status === 'available') await downloadContentUpdate(runtime, update.remoteFile);
    },
    onSettled: () => void refetch(),
  });
  return {
    update,
    isDownloading: useIsMutating({ mutationKey: CONTENT_UPDATE_KEY }) > 0,
    downloadUpdate: () => download.mutate(),
  };
}
