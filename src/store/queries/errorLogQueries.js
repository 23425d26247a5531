import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

export function useErrorLogEntries() {
  const { errorLog } = useAppServices();
  return useServiceQuery({ queryKey: ['errorLog'], queryFn: errorLog.getEntries });
}
