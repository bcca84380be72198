import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, SIZE, SPACE, useTextScale, type Tone } from '@/theme';
import { Column, Row } from './Layout';
import type { Leading } from './pane';
import { TappableRow } from './TappableRow';
import { Text } from './Text';

interface ListRowProps extends Leading {
  title: string;
  /** A code or reference, in mono above the title. */
  code?: string;
  subtitle?: string;
  figure?: string;
  unit?: string;
  figureTone?: Tone;
  /** A small line under the figure. */
  figureNote?: string;
  leading?: ReactNode;
  /** Sits outside the row's own tap area, so it may be a button. */
  trailing?: ReactNode;
  /** Badges or a bar, under the words. */
  children?: ReactNode;
}

/** The words keep at least this much; a figure that leaves them less drops to its own line. */
const LEAST_WORDS_WIDTH = 130;

export function ListRow({
  title,
  code,
  subtitle,
  figure,
  unit,
  figureTone,
  figureNote,
  leading,
  trailing,
  link,
  onPress,
  children,
}: ListRowProps) {
  const styles = useStyles();
  const flexBasis = LEAST_WORDS_WIDTH * useTextScale();
  const content = (
    <>
      {leading}
      <Column fill gap="sm">
        <View style={styles.line}>
          <View style={[styles.words, { flexBasis }]}>
            {code ? <Text variant="code">{code}</Text> : null}
            <Text>{title}</Text>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </View>
          {figure !== undefined && (
            <View style={styles.figures}>
              <Text variant="figure" tone={figureTone} align="right">
                {figure}
                {unit ? <Text variant="caption">{` ${unit}`}</Text> : null}
              </Text>
              {figureNote ? (
                <Text variant="caption" align="right">
                  {figureNote}
                </Text>
              ) : null}
            </View>
          )}
        </View>
        {children}
      </Column>
    </>
  );
  return (
    <Row style={styles.divided}>
      {link || onPress ? (
        <TappableRow link={link} onPress={onPress} style={[styles.row, styles.tall]}>
          {content}
        </TappableRow>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const useStyles = defineStyles((palette) => ({
  divided: { borderBottomWidth: 1, borderColor: palette.hairline },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  tall: { minHeight: SIZE.row },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: { marginLeft: 'auto', maxWidth: '100%', gap: 2 },
}));
