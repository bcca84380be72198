import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Connection } from '@/services/http/connection';

/** Tells react-query when the app is in front and when the server can be reached. */
export function useQueryManagers(connection: Connection, client: QueryClient | undefined) {
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(connection.isOnline());
      return connection.store.subscribe(({ online }) => setOnline(online));
    });
    focusManager.setEventListener((setFocused) => {
      const changes = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
      );
      return () => changes.remove();
    });
  }, [connection]);

  useEffect(() => {
    client?.mount();
    return () => client?.unmount();
  }, [client]);
}
