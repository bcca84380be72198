import { useContext } from 'react';
import { View } from 'react-native';
import { formatDateTime, type Moment } from '@/lib/dates';
import { feel } from '@/lib/haptics';
import { defineStyles, RADIUS, SIZE, SPACE, useLargeText } from '@/theme';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, useIconSize } from './Icon';
import { Column, Row } from './Layout';
import { RoomContext } from './Room';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SIDES = ['mine', 'theirs'] as const;
export type Side = (typeof SIDES)[number];

interface Version {
  title: string;
  who: string;
  when: Moment;
  note?: string;
}

export interface ComparedRow extends Record<Side, string> {
  key: string;
  label: string;
  /** Who moved it from the version that both started with. `both` asks the user to pick. */
  changedBy?: Side | 'both';
  /** Words under a side's figure, or in place of an empty one. */
  notes?: Partial<Record<Side, string>>;
}

interface VersionComparisonProps extends Record<Side, Version> {
  rows: readonly ComparedRow[];
  picks?: Partial<Record<string, Side>>;
  onPick?: (key: string, side: Side) => void;
}

const MARKS: Record<Side | 'both', BadgeProps> = {
  mine: { label: 'You changed', tone: 'accent', icon: 'pencil' },
  theirs: { label: 'They changed', tone: 'accent', icon: 'people' },
  both: { label: 'Both changed', tone: 'warning' },
};

/** Two versions of a record side by side. A tick shows the value that a merge would keep. */
export function VersionComparison({ rows, picks, onPick, ...versions }: VersionComparisonProps) {
  const styles = useStyles();
  const pair = useLargeText() ? styles.stacked : styles.beside;
  return (
    <Column gap="lg">
      <View style={pair}>
        {SIDES.map((side) => (
          <VersionCard key={side} side={side} {...versions[side]} />
        ))}
      </View>
      {rows.map((row) => {
        const canPick = row.changedBy === 'both' && onPick !== undefined;
        const kept = row.changedBy === 'both' ? picks?.[row.key] : row.changedBy;
        return (
          <Column
            key={row.key}
            gap="sm"
            role={canPick ? 'radiogroup' : 'group'}
            aria-label={row.label}
          >
            <Row spread wrap>
              <Text variant="label">{row.label}</Text>
              {row.changedBy && <Badge {...MARKS[row.changedBy]} />}
            </Row>
            <View style={pair}>
              {SIDES.map((side) => (
                <Value
                  key={side}
                  owner={versions[side].title}
                  value={row[side]}
                  note={row.notes?.[side]}
                  isKept={kept === side}
                  onPick={canPick ? () => onPick(row.key, side) : undefined}
                />
              ))}
            </View>
          </Column>
        );
      })}
    </Column>
  );
}

function VersionCard({ side, title, who, when, note }: Version & { side: Side }) {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Card label={title} style={[styles.version, !largeText && styles.half]}>
      <Icon name={side === 'mine' ? 'phone-portrait-outline' : 'cloud-outline'} tone="accent" />
      <Text variant="strong">{title}</Text>
      <Column gap="none">
        <Text variant="caption" tone="text">
          {who}
        </Text>
        <Text variant="caption">{formatDateTime(when)}</Text>
      </Column>
      {note ? <Text variant="caption">“{note}”</Text> : null}
    </Card>
  );
}

interface ValueProps {
  owner: string;
  value: string;
  note?: string;
  isKept: boolean;
  onPick?: () => void;
}

function Value({ owner, value, note, isKept, onPick }: ValueProps) {
  const styles = useStyles();
  const largeText = useLargeText();
  const look = [
    styles.value,
    !largeText && styles.half,
    onPick && styles.pickable,
    isKept && styles.kept,
  ];
  const share = useContext(RoomContext) / (largeText ? 1 : 2);
  const room = share - 2 * (SPACE.md + SPACE.xs + 1) - useIconSize();
  const spoken = `${owner}: ${[value, note].filter(Boolean).join(', ')}`;
  const content = (
    <RoomContext value={room}>
      <Column fill gap="none">
        {largeText && <Text variant="caption">{owner}</Text>}
        {value ? <Text variant="figure">{value}</Text> : null}
        {note ? <Text variant="caption">{note}</Text> : null}
      </Column>
      {isKept && <Icon name={onPick ? 'checkmark-circle' : 'checkmark'} tone="accent" />}
      {!isKept && onPick && <Icon name="ellipse-outline" />}
    </RoomContext>
  );
  if (!onPick) {
    return (
      <View accessible role="group" aria-label={isKept ? `${spoken}, kept` : spoken} style={look}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      role="radio"
      aria-label={spoken}
      aria-checked={isKept}
      onPress={() => {
        feel('chosen');
        onPick();
      }}
      style={look}
    >
      {content}
    </Tappable>
  );
}

const useStyles = defineStyles((palette) => ({
  beside: { flexDirection: 'row', gap: SPACE.sm },
  stacked: { gap: SPACE.sm },
  half: { flex: 1 },
  version: { gap: SPACE.xs, padding: SPACE.md },
  value: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  pickable: { borderColor: palette.outline, backgroundColor: palette.field },
  kept: { borderColor: palette.accent, backgroundColor: palette.wash.accent },
}));
