import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { getToday } from '@/localization';
import type { ApiClient, ExportFormat } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { useUserStores } from '@/store';

const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  // Few apps offer to receive application/fhir+json.
  fhir: 'application/json',
};

/** Downloads a file of the current circle from `endpoint`, and opens the share sheet with it. */
export function useShareExport<Variables>(
  format: ExportFormat,
  endpoint: (client: ApiClient, circleId: string, variables: Variables) => Promise<ArrayBuffer>
): UseMutationResult<void, Error, Variables> {
  const { t } = useTranslation('exports');
  const { sharing } = useServices();
  const { apiClient } = useUserStores();
  const circle = useCircle();
  return useMutation({
    mutationFn: async (variables) =>
      sharing.shareFile({
        name: t(`fileNames.${format}`, { date: getToday(circle.timeZone) }),
        mimeType: MIME_TYPES[format],
        bytes: await endpoint(apiClient, circle.id, variables),
      }),
    onError: useToast().showError,
  });
}
