import { useAppServices } from '../AppContext';
import { useServiceQuery } from '../useServiceQuery';

export function useHdrSupport() {
  const { display } = useAppServices();
  return useServiceQuery({ queryKey: ['isHdrSupported'], queryFn: () => display.isHdrSupported() });
}
