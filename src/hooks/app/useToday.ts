import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useServices } from '../../context/RuntimeContext';
import { getStudyDay, type StudyDay } from '../../domain/studyDay';

/** The current study day. It changes while the app is open and when the app returns to the foreground. */
export function useToday(): StudyDay {
  const { clock } = useServices();
  const getToday = (): StudyDay => getStudyDay(clock.getTime());
  return useQuery({
    queryKey: ['today'],
    queryFn: getToday,
    initialData: getToday,
    refetchInterval: millisecondsInMinute,
    networkMode: 'always',
  }).data;
}
