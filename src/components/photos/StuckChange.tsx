import { photoChangeWrite } from '@/photos/changeWrite';
import { useQueueItems } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { announceSave } from '../sync/announceSave';
import { FailedWrite } from '../sync/FailedWrite';
import { useDiscardItem } from '../sync/useDiscardItem';

export function StuckChange({ photoId }: { photoId: string }) {
  const { queue } = useWorkspace();
  const discardItem = useDiscardItem();
  const items = useQueueItems(photoChangeWrite, { record: photoId });
  const item = items.find(({ state }) => state === 'conflict');
  if (!item?.current) return <FailedWrite items={items} />;

  const change = { ...item.payload.change, captionWas: item.current.caption };
  const write = { projectId: item.projectId, baseVersion: 0, payload: { id: photoId, change } };
  const insist = async () =>
    announceSave(await queue.submit(photoChangeWrite, write, item.id), () => 'Caption saved');
  return (
    <Notice
      tone="danger"
      title="Someone else changed the caption"
      message={`Theirs: “${change.captionWas}”\nYours: “${change.caption}”`}
    >
      <ButtonRow compact>
        <Button variant="secondary" label="Keep theirs" onPress={() => discardItem(item)} />
        <Button label="Use mine" onPress={insist} />
      </ButtonRow>
    </Notice>
  );
}
