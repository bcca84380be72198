import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';
import { plural } from '@/lib/plural';
import { useServices } from '@/services/useServices';
import { sendable } from '@/sync/queueRules';
import { useQueueState } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { SPACE } from '@/theme';
import { QuoinMark } from '../brand/QuoinMark';
import { Button } from '../Button';
import { Column } from '../Layout';
import { ListBody } from '../ListBody';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { AccountCard } from './AccountCard';
import { BiometricsCard } from './BiometricsCard';
import { QueueItemCard } from './QueueItemCard';
import { SignOutButton } from './SignOutButton';
import { StoredProjects } from './StoredProjects';

export function SettingsScreen() {
  const { serverUrl } = useServices();
  const { queue } = useWorkspace();
  const items = useQueueState((state) => state.items);
  const unreadable = useQueueState((state) => state.unreadable);
  const free = new Set(sendable(items));

  const header = (
    <>
      <SectionLabel trailing={<Text variant="caption">{plural(items.length, 'item')}</Text>}>
        Sync queue
      </SectionLabel>
      {unreadable > 0 && (
        <Notice
          tone="warning"
          title={`${plural(unreadable, 'saved item')} cannot be read by this version`}
          message="Nothing has been removed. Update Quoin, and do not sign out before then."
        />
      )}
      {items.some(({ state }) => state === 'failed') && (
        <Button variant="secondary" icon="refresh" label="Retry all" onPress={queue.retryAll} />
      )}
    </>
  );

  const ending = (
    <Column gap="xxl" style={styles.ending}>
      <Column>
        <SectionLabel>Account</SectionLabel>
        <AccountCard />
        <BiometricsCard />
        <SignOutButton />
      </Column>
      <StoredProjects />
      <Column gap="xs" align="center">
        <QuoinMark size={40} />
        <Text variant="label">Quoin {Constants.expoConfig?.version}</Text>
        <Text variant="caption" align="center">
          {serverUrl}
        </Text>
      </Column>
    </Column>
  );

  return (
    <Screen title="Settings" back={{ label: 'Projects', href: '/' }}>
      <ListBody
        spaced
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QueueItemCard item={item} isHeldBack={!free.has(item)} />}
        header={header}
        empty={
          unreadable > 0 ? undefined : (
            <Notice
              tone="success"
              icon="cloud-done"
              title="Everything is synced"
              message="Changes made offline wait here until the server has them."
            />
          )
        }
        ListFooterComponent={ending}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ ending: { paddingTop: SPACE.md } });
