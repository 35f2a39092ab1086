import {useQuery} from '@tanstack/react-query';
import {useStores} from '../../../hooks/useStores';
import {getSellers} from '../../../services/api/sellers';

export const SELLERS_QUERY_KEY = ['sellers'];

export function useSellers() {
  const {api} = useStores();

  return useQuery({
    queryKey: SELLERS_QUERY_KEY,
    queryFn: () => getSellers(api),
  });
}
