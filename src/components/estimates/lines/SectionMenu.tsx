import { router } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/components/dialogs/dialogs';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { SheetItem } from '@/components/sheets/SheetItem';
import { withLinesMoved, withoutSection } from '@/estimates/arranging';
import type { Section } from '@/estimates/content';
import { costSearchLink } from '@/estimates/links';
import { useAsOpened } from '@/estimates/useEstimates';
import { plural } from '@/lib/plural';
import { sectionOptions } from '../sectionOptions';
import type { Editor } from '../WithEstimate';

interface SectionMenuProps extends Editor {
  section: Section;
  onOpen: (sheet: 'ownItem' | 'section') => void;
  onClose: () => void;
}

export function SectionMenu({
  estimate,
  section: { id, name },
  onOpen,
  onClose,
}: SectionMenuProps) {
  const { projectId, estimateId, content, change } = useAsOpened(estimate);
  const [isMoving, setMoving] = useState(false);
  const lineCount = content.lines.filter(({ sectionId }) => sectionId === id).length;

  function search() {
    onClose();
    router.navigate(costSearchLink(projectId, estimateId, { sectionId: id }));
  }

  async function remove() {
    const question = {
      title: `Remove ${name}?`,
      message: `Its ${plural(lineCount, 'line goes', 'lines go')} with it.`,
    };
    onClose();
    if (lineCount === 0 || (await confirm({ ...question, confirmLabel: 'Remove', danger: true }))) {
      change((all) => withoutSection(all, id));
    }
  }

  if (isMoving) {
    return (
      <OptionSheet
        title={`Move ${plural(lineCount, 'line')} to`}
        options={sectionOptions(content.sections.filter((other) => other.id !== id))}
        onChange={(to) => change((all) => withLinesMoved(all, id, to || null))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Section" subtitle={name} onClose={onClose}>
      <SheetItem icon="search-outline" label="Add items here" onPress={search} />
      <SheetItem
        icon="create-outline"
        label="Add an own item here"
        onPress={() => onOpen('ownItem')}
      />
      <SheetItem
        icon="pencil-outline"
        label="Name and cost code"
        onPress={() => onOpen('section')}
      />
      {lineCount > 0 && (
        <SheetItem
          icon="return-down-forward-outline"
          label="Move its lines"
          onPress={() => setMoving(true)}
        />
      )}
      <SheetItem danger icon="trash-outline" label="Remove section" onPress={remove} />
    </Sheet>
  );
}
