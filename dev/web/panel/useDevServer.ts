import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';

export interface Login {
  role: string;
  email: string;
  displayName: string;
  code?: string;
}

interface DevState {
  logins: Login[];
  faults: { kind: string }[];
}

const client = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** The dev server's logins, mailed codes and faults, kept current. */
export function useDevServer(serverUrl: string, onFaultsSet: () => void) {
  const state = useQuery(
    {
      queryKey: [serverUrl],
      queryFn: async () => (await axios.get<DevState>(`${serverUrl}/dev/state`)).data,
      refetchInterval: 1000,
      refetchIntervalInBackground: true,
      retry: false,
    },
    client,
  );
  const change = useMutation(
    {
      async mutationFn(faults: DevState['faults']) {
        await axios.put(`${serverUrl}/dev/faults`, faults);
        onFaultsSet();
        await state.refetch();
      },
    },
    client,
  );
  return {
    isDown: state.isError,
    logins: state.data?.logins ?? [],
    faults: (change.isPending ? change.variables : state.data?.faults) ?? [],
    setFaults: change.mutate,
  };
}
