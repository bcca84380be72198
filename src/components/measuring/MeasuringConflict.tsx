import { metresPerPointOf, quantityOf } from '@quoin/contract/measurements';
import { formatDecimal } from '@/lib/numbers';
import { measurementWrite, scaleWrite, type Traced } from '@/measuring/writes';
import type { QueueItem } from '@/sync/queueItem';
import { useWorkspace } from '@/sync/useWorkspace';
import { isOfKind, type WriteKind } from '@/sync/writeKind';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { announceSave } from '../sync/announceSave';
import { useDiscardItem } from '../sync/useDiscardItem';
import type { Measuring } from './useMeasuring';
import { figureOf, nameOf, ratioText } from './wording';

/** The first scale or measurement of a page that a colleague changed first, if there is one. */
export function MeasuringConflict({ measuring, isPdf }: { measuring: Measuring; isPdf: boolean }) {
  const item: QueueItem | undefined = measuring.unsent.find(({ current }) => current);

  function describe(traced: Traced) {
    const quantity = quantityOf(traced, measuring.scale?.metresPerPoint);
    return [nameOf(traced), figureOf({ ...traced, quantity })].filter(Boolean).join(', ');
  }

  if (item && isOfKind(item, scaleWrite) && item.current) {
    const [mine, theirs] = [metresPerPointOf(item.payload), item.current.metresPerPoint];
    const difference = isPdf
      ? `Theirs is ${ratioText(theirs)}, and yours ${ratioText(mine)}.`
      : `What is 1 m by theirs is ${formatDecimal((mine / theirs).toFixed(3))} m by yours.`;
    const title = `${item.current.setByName} set another scale`;
    return (
      <Choice
        kind={scaleWrite}
        item={item}
        title={title}
        message={`${difference} The figures shown use theirs.`}
      />
    );
  }
  if (item && isOfKind(item, measurementWrite) && item.current) {
    const title = `${item.current.authorName} changed this measurement first`;
    const message = `Theirs: ${describe(item.current)}. Yours: ${describe(item.payload)}.`;
    return <Choice kind={measurementWrite} item={item} title={title} message={message} />;
  }
  return null;
}

interface ChoiceProps<Payload> {
  kind: WriteKind<Payload>;
  item: QueueItem<Payload, { version: number }>;
  title: string;
  message: string;
}

function Choice<Payload>({ kind, item, ...words }: ChoiceProps<Payload>) {
  const { queue } = useWorkspace();
  const discardItem = useDiscardItem();

  async function keepMine() {
    const write = { ...item, baseVersion: item.current?.version ?? item.baseVersion };
    announceSave(await queue.submit(kind, write, item.id), () => 'Yours is saved');
  }

  return (
    <Notice tone="danger" icon="git-compare" {...words}>
      <ButtonRow compact>
        <Button variant="secondary" label="Keep theirs" onPress={() => discardItem(item)} />
        <Button variant="secondary" label="Use mine" onPress={keepMine} />
      </ButtonRow>
    </Notice>
  );
}
