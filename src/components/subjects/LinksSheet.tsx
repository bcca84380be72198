import {
  hasSubject,
  SUBJECT_NAMES,
  SUBJECT_TYPES,
  type LinkChange,
  type Subject,
  type SubjectType,
} from '@quoin/contract/evidence';
import { router } from 'expo-router';
import { useState } from 'react';
import { useSubjects } from '@/evidence/useSubjects';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';

interface LinksSheetProps {
  projectId: string;
  links: Subject[];
  /** Left out for someone who may only read. */
  onChange?: (change: LinkChange) => void;
  onClose: () => void;
}

/** What a photo or a document is linked to. */
export function LinksSheet({ projectId, links, onChange, onClose }: LinksSheetProps) {
  const subjects = useSubjects(projectId);
  const [adding, setAdding] = useState<SubjectType>();
  const nounOf = (type: SubjectType) => SUBJECT_NAMES[type].toLowerCase();
  const unlinked = (type: SubjectType) =>
    subjects.filter((subject) => subject.type === type && !hasSubject(links, subject));

  if (adding) {
    return (
      <OptionSheet
        title={`Which ${nounOf(adding)}?`}
        options={unlinked(adding).map(({ id, title }) => ({ value: id, label: title }))}
        onChange={(id) => onChange?.({ link: [{ type: adding, id }] })}
        onClose={() => setAdding(undefined)}
      />
    );
  }

  function renderLink(link: Subject) {
    const subject = subjects.find(({ id }) => id === link.id);
    const title = subject?.title ?? 'Not on this phone';
    return (
      <ListRow
        key={link.id}
        title={title}
        subtitle={SUBJECT_NAMES[link.type]}
        onPress={
          subject &&
          (() => {
            onClose();
            subject.onOpen?.();
            router.navigate(subject.href);
          })
        }
        trailing={
          onChange && (
            <IconButton
              icon="unlink-outline"
              label={`Unlink ${title}`}
              onPress={() => onChange({ unlink: [link] })}
            />
          )
        }
      />
    );
  }

  return (
    <Sheet title="Links" subtitle="It shows on each record that it is linked to." onClose={onClose}>
      {links.length > 0 && <Card rows>{links.map(renderLink)}</Card>}
      {onChange &&
        SUBJECT_TYPES.map((type) => (
          <SheetItem
            key={type}
            icon="add"
            label={`Link to ${nounOf(type)}`}
            disabledReason={unlinked(type).length > 0 ? undefined : 'There is none to choose.'}
            onPress={() => setAdding(type)}
          />
        ))}
    </Sheet>
  );
}
