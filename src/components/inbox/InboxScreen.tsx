import { headingOf } from '@quoin/contract/inboxWords';
import { useState } from 'react';
import { keyOf, type InboxLine } from '@/inbox/lines';
import { useInbox, type Inbox } from '@/inbox/useInbox';
import { formatDecimal } from '@/lib/numbers';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Row } from '../Layout';
import { ListBody } from '../ListBody';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { OptionSheet } from '../sheets/OptionSheet';
import { DataAge } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { useInSight } from '../useInSight';
import { InboxRow } from './InboxRow';
import { PartNotice } from './PartNotice';

/** Of each kind, so that eighty packages do not bury a defect. */
const FIRST_FEW = 5;

const ALL_PROJECTS = { value: '', label: 'All projects' };

export function InboxScreen() {
  const inbox = useInbox(useInSight());
  const [projectId, setProjectId] = useState(ALL_PROJECTS.value);
  const [isChoosing, setChoosing] = useState(false);

  const ids = new Set(inbox.lines?.map((line) => line.projectId));
  const options = inbox.projects.flatMap(({ id, name }) =>
    ids.has(id) ? { value: id, label: name } : [],
  );
  const chosen = options.find(({ value }) => value === projectId);
  const lines = inbox.lines?.filter((line) => !chosen || line.projectId === projectId);

  const filter = (
    <Row>
      <Chip
        picker
        label={(chosen ?? ALL_PROJECTS).label}
        selected={Boolean(chosen)}
        onPress={() => setChoosing(true)}
      />
    </Row>
  );
  return (
    <Screen
      title="What awaits me"
      back={{ label: 'Projects', href: '/' }}
      pinned={options.length > 1 && filter}
    >
      <QueryContent
        query={{ ...inbox, data: inbox.isWhole || lines?.length ? lines : undefined }}
        what="what awaits you"
      >
        {(shown) => <Lines inbox={inbox} lines={shown} />}
      </QueryContent>
      {isChoosing && (
        <OptionSheet
          title="Project"
          options={[ALL_PROJECTS, ...options]}
          value={(chosen ?? ALL_PROJECTS).value}
          onChange={setProjectId}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

interface Heading {
  heads: InboxLine['kind'];
  count: number;
}

function Lines({ inbox, lines }: { inbox: Inbox; lines: InboxLine[] }) {
  const [inFull, setInFull] = useState<InboxLine['kind']>();
  const rows = [...new Set(lines.map(({ kind }) => kind))].flatMap((heads) => {
    const own = lines.filter(({ kind }) => kind === heads);
    const heading: Heading = { heads, count: own.length };
    return [heading, ...(heads === inFull ? own : own.slice(0, FIRST_FEW))];
  });

  function renderHeading({ heads, count }: Heading) {
    const all = count > FIRST_FEW && (
      <Chip
        label={`All ${formatDecimal(count)}`}
        selected={heads === inFull}
        onPress={() => setInFull(heads === inFull ? undefined : heads)}
      />
    );
    return (
      <SectionLabel trailing={all}>
        {heads === 'stuck' ? 'Could not sync' : headingOf(heads)}
      </SectionLabel>
    );
  }

  return (
    <ListBody
      data={rows}
      keyExtractor={(row) => ('heads' in row ? row.heads : keyOf(row))}
      getItemType={(row) => ('heads' in row ? 'heading' : 'line')}
      renderItem={({ item }) =>
        'heads' in item ? renderHeading(item) : <InboxRow line={item} projects={inbox.projects} />
      }
      onRefresh={inbox.refetch}
      header={
        <>
          <DataAge error={inbox.error} fetchedAt={inbox.fetchedAt} />
          {!inbox.isWhole && <PartNotice />}
        </>
      }
      empty={
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title="Nothing awaits you"
          message="Checks, decisions, overruns and defects are listed here, for those who can deal with them."
        />
      }
    />
  );
}
