import { useQuery } from '@tanstack/react-query';
import { askForNotices, noticePermission } from '../services/deviceNotices';

/** Whether the device may show notifications. It is read again on each return to the app. */
export const useNoticePermission = () => {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notice-permission'],
    queryFn: noticePermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return { permission, recheck: refetch, ask: () => askForNotices().then(() => refetch()) };
};
