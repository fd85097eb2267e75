import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../../context/RuntimeContext';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import { useLocalSources } from '../../../../hooks/data/useLocalQueries';
import { exportWordBook, previewImport, type ImportPreview } from '../../../../services/study/wordTransfer';

export function useExportWordBook(): UseMutationResult<void, Error, void> {
  const sources = useLocalSources();
  const { device } = useServices();
  return useAppMutation({
    mutationFn: async () =>
      device.shareFile({ name: 'apto-words.csv', mimeType: 'text/csv', text: await exportWordBook(sources) }),
  });
}

export function usePreviewImport(): UseMutationResult<ImportPreview, Error, string[]> {
  const sources = useLocalSources();
  return useAppMutation({ mutationFn: terms => previewImport(sources, terms) });
}
