import { INKS, markTextField, type Ink } from '@quoin/contract/marks';
import { View } from 'react-native';
import { MARK_NAMES } from '@/marks/writes';
import { defineStyles, RADIUS, SIZE } from '@/theme';
import { Tool, Tools } from '../canvas/Tools';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { WordsSheet } from '../sheets/WordsSheet';
import { Tappable } from '../Tappable';
import type { Marking, Pen } from './useMarking';

const PENS: { pen: Pen; label: string; icon: IconName }[] = [
  { pen: 'move', label: 'Move', icon: 'hand-left-outline' },
  { pen: 'arrow', label: MARK_NAMES.arrow, icon: 'arrow-forward' },
  { pen: 'box', label: MARK_NAMES.box, icon: 'square-outline' },
  { pen: 'freehand', label: MARK_NAMES.freehand, icon: 'pencil' },
  { pen: 'text', label: MARK_NAMES.text, icon: 'text' },
  { pen: 'erase', label: 'Erase', icon: 'backspace-outline' },
];

export function MarkTools({ marking, onDone }: { marking: Marking; onDone: () => void }) {
  const styles = useStyles();
  const { undo, unworded } = marking;
  return (
    <>
      <Tools label="Mark-up tool">
        {PENS.map(({ pen, ...look }) => (
          <Tool
            key={pen}
            {...look}
            selected={pen === marking.pen}
            onPress={() => marking.setPen(pen)}
          />
        ))}
      </Tools>
      <Row spread wrap gap="none">
        <Row role="radiogroup" aria-label="Colour" gap="none">
          {(Object.keys(INKS) as Ink[]).map((ink) => (
            <Tappable
              key={ink}
              role="radio"
              aria-label={ink}
              aria-checked={ink === marking.ink}
              onPress={() => marking.setInk(ink)}
              style={[styles.well, ink === marking.ink && styles.chosen]}
            >
              <View style={[styles.ink, { backgroundColor: INKS[ink] }]} />
            </Tappable>
          ))}
        </Row>
        <IconButton icon="arrow-undo" label="Undo" disabled={!undo} onPress={() => undo?.()} />
        <IconButton variant="primary" icon="checkmark" label="Done" onPress={onDone} />
      </Row>
      {unworded && (
        <WordsSheet
          title="Add text"
          label="Text"
          rule={markTextField}
          submitLabel="Add text"
          onSubmit={(text) => marking.add({ ...unworded, text })}
          onClose={marking.dropUnworded}
        />
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  well: {
    width: SIZE.target,
    height: SIZE.target,
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accent },
  ink: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: palette.outline },
}));
