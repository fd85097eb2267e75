import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/RuntimeContext';
import type { PermissionStatus } from '../../services/interfaces/device';
import { useAppMutation } from '../app/useAppMutation';
import { useSetting } from '../app/useSetting';

const QUERY_KEY = ['speechPermission'];

export interface SpeechPermission {
  status: PermissionStatus;
  requestPermission: () => void;
}

/** The status is checked again when the app returns to the foreground, for example from the system settings. */
export function useSpeechPermission(): SpeechPermission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const [hasRefused, setHasRefused] = useSetting('hasRefusedSpeechPermission');
  const { data: checkedStatus = 'undetermined' } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: permissions.checkSpeech,
    networkMode: 'always',
  });
  const request = useAppMutation({
    mutationFn: permissions.requestSpeech,
    onSuccess: status => {
      setHasRefused(status === 'denied');
      queryClient.setQueryData(QUERY_KEY, status);
    },
  });
  // Android's check reports a refused permission as undetermined. Only a request reveals the refusal.
  const status = checkedStatus === 'undetermined' && hasRefused ? 'denied' : checkedStatus;
  return { status, requestPermission: () => request.mutate() };
}
