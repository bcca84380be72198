import { clipped } from '@quoin/contract/clipped';
import type { InboxItem } from '@quoin/contract/inbox';
import { describeNeed } from '@quoin/contract/inboxWords';
import type { Project } from '@quoin/contract/projects';
import type { InboxLine, StuckLine } from '@/inbox/lines';
import { formatDate } from '@/lib/dates';
import { formatDecimal, formatMoney } from '@/lib/numbers';
import type { Queue } from '@/sync/queue';
import { useWorkspace } from '@/sync/useWorkspace';
import { useLargeText } from '@/theme';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { failureTitle } from '../sync/failureTitle';
import { useWayTo } from '../useWayTo';
import { KIND_LOOKS } from './kinds';

/** Two lines. A caption can be 500 characters long. */
const BRIEF_TITLE = 60;

function showStuck({ write }: StuckLine, queue: Queue) {
  return {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: queue.describe(write).title,
    need: write.state === 'conflict' ? 'A conflict to resolve' : failureTitle(write),
    remark: write.lastError,
  } as const;
}

function showItem(item: InboxItem, currency = 'XXX') {
  const { kind, title, remark } = item;
  const money = (amount: string) => formatMoney(amount, currency);
  const need = describeNeed(item, { decimal: formatDecimal, money, date: formatDate });
  return { ...KIND_LOOKS[kind], title, need, remark };
}

interface InboxRowProps {
  line: InboxLine;
  projects: Project[];
  /** Names the project by its code alone, and leaves out any remark. */
  brief?: boolean;
}

export function InboxRow({ line, projects, brief }: InboxRowProps) {
  const { queue } = useWorkspace();
  const largeText = useLargeText();
  const isStuck = line.kind === 'stuck';
  const way = useWayTo(line.projectId, isStuck ? null : line.record, { status: 'imported' });
  const project = projects.find(({ id }) => id === line.projectId);
  const { icon, tone, title, need, remark } = isStuck
    ? showStuck(line, queue)
    : showItem(line, project?.currency);
  const facts = brief
    ? [project?.code, need]
    : [project?.name, remark ? `${need}: ${remark}` : need];
  return (
    <ListRow
      title={brief ? clipped(title, BRIEF_TITLE) : title}
      subtitle={facts.filter(Boolean).join(brief ? ' · ' : '\n')}
      leading={!largeText && <IconTile icon={icon} tone={tone} />}
      {...(isStuck ? { link: queue.route(line.write) } : way)}
    />
  );
}
