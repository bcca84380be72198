import type { DimensionRow } from '@quoin/contract/dimensions';
import type { Project } from '@quoin/contract/projects';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { confirm, confirmDiscard } from '@/components/dialogs/dialogs';
import { Row } from '@/components/Layout';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import type { Section } from '@/estimates/content';
import { withRowFromNote } from '@/estimates/dimensions';
import type { Line } from '@/estimates/line';
import { isPlainSum, readLineForm, toLineForm } from '@/estimates/lineForm';
import { withRowAdded } from '@/estimates/measuredRows';
import { PHONE_LOCALE } from '@/lib/numbers';
import { sectionOptions } from '../sectionOptions';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import { LINE_KIND_NAMES, optionsOf, quantityText } from '../wording';
import { BookItem } from './BookItem';
import { MeasureFields } from './MeasureFields';
import { RateFields } from './RateFields';

interface LineSheetProps {
  line: Line;
  /** From a drawing, to join the line's dimensions. */
  newRow?: DimensionRow;
  project: Project;
  sections: Section[];
  onDone: (line: Line) => void;
  /** Given for a line that is already in the estimate. */
  onRemove?: () => void;
  onClose: () => void;
  /** A notice about the item. */
  children?: ReactNode;
}

/** Most lines need none of these, and the sheet must leave room for the keyboard. */
const EXTRAS = { rate: 'Rate', waste: 'Waste', note: 'Note' };

/** In characters. Longer words get a box that wraps them. */
const ONE_LINE = 30;

export function LineSheet({
  line,
  newRow,
  project,
  sections,
  onDone,
  onRemove,
  onClose,
  children,
}: LineSheetProps) {
  const isOwn = line.costItemId === null;
  const form = useSheetForm(
    toLineForm(newRow ? withRowAdded(line, newRow) : withRowFromNote(line), PHONE_LOCALE),
    (values, locale) => readLineForm(values, line, locale),
    (changed) => {
      onClose();
      onDone(changed);
    },
  );
  const { values } = form;
  const isSum = isPlainSum(values, line);
  const [shown, setShown] = useState({
    rate: values.pricedBy !== 'book',
    waste: values.wastePercent !== '',
    note: values.note !== '',
  });
  const offered = optionsOf(EXTRAS).filter(
    ({ value }) => !shown[value] && !(isSum && value === 'waste'),
  );
  const [revealed, setRevealed] = useState<keyof typeof EXTRAS>();

  async function remove() {
    const message = `${quantityText(line)} of ${line.code || line.description}`;
    if (
      await confirm({ title: 'Remove this line?', message, confirmLabel: 'Remove', danger: true })
    ) {
      onClose();
      onRemove?.();
    }
  }

  async function openDrawing(link: Href) {
    if (form.dirty && !(await confirmDiscard())) return;
    onClose();
    router.push(link);
  }
  const drawings = { projectId: project.id, onOpen: newRow ? undefined : openDrawing };

  return (
    <Sheet
      title={onRemove ? 'Change line' : isOwn ? 'Own item' : 'Add to estimate'}
      dirty={form.dirty}
      onClose={onClose}
    >
      {isOwn ? (
        <>
          <TextField
            label="Description"
            multiline={line.description.length > ONE_LINE}
            autoFocus={line.description === ''}
            {...form.field('description', isSum ? 'ownRate' : 'quantity')}
          />
          <Segments
            label="Kind of line"
            options={optionsOf(LINE_KIND_NAMES)}
            value={values.kind}
            onChange={(kind) => form.set({ kind })}
          />
        </>
      ) : (
        <BookItem item={line} currency={project.currency} />
      )}
      {children}
      {!isSum && (
        <MeasureFields form={form} drawings={drawings} autoFocus={line.description !== ''} />
      )}
      {shown.rate && <RateFields form={form} project={project} isSum={isSum} />}
      {shown.waste && !isSum && (
        <NumberField
          label="Waste"
          unit="%"
          help="Added to the quantity. A quote holds it in the rate."
          autoFocus={revealed === 'waste'}
          {...form.field('wastePercent')}
        />
      )}
      {shown.note && (
        <TextField
          label="Note"
          multiline={(line.note ?? '').length > ONE_LINE}
          help="The client never sees it."
          autoFocus={revealed === 'note'}
          {...form.field('note')}
        />
      )}
      {sections.length > 0 && (
        <ChoiceField
          label="Section"
          options={sectionOptions(sections)}
          value={values.sectionId}
          onChange={(sectionId) => form.set({ sectionId })}
        />
      )}
      {offered.length > 0 && (
        <Row wrap>
          {offered.map(({ value, label }) => (
            <Chip
              key={value}
              icon="add"
              label={label}
              onPress={() => {
                setShown({ ...shown, [value]: true });
                setRevealed(value);
              }}
            />
          ))}
        </Row>
      )}
      <ButtonRow>
        {onRemove && <Button variant="danger" label="Remove" onPress={remove} />}
        <Button label={onRemove ? 'Update line' : 'Add to estimate'} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
