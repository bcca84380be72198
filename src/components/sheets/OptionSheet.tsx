import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { feel } from '@/lib/haptics';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { defineStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { NoMatch } from '../EmptyState';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import type { Option } from '../option';
import { SearchField } from '../SearchField';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';

export interface OptionSheetProps<Value extends string> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  /** Also called on a choice, just before `onChange`. */
  onClose: () => void;
  /** A choice leads to another step, and does not call `onClose`. */
  leadsOn?: boolean;
}

const MOST_WITHOUT_SEARCH = 12;

export function OptionSheet<Value extends string>({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
  leadsOn,
}: OptionSheetProps<Value>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');

  function renderOption(option: Option<Value>) {
    const isChosen = option.value === value;
    return (
      <Tappable
        key={option.value}
        role="radio"
        aria-checked={isChosen}
        onPress={() => {
          feel('chosen');
          if (!leadsOn) onClose();
          onChange(option.value);
        }}
        style={[styles.option, isChosen && styles.chosen]}
      >
        <Icon
          name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          tone={isChosen ? 'accent' : 'neutral'}
        />
        <Column fill gap="none">
          <Row spread wrap gap="xs">
            <Text variant={isChosen ? 'strong' : 'body'}>{option.label}</Text>
            {option.badge}
          </Row>
          {option.detail ? <Text variant="caption">{option.detail}</Text> : null}
        </Column>
        {option.picture}
      </Tappable>
    );
  }

  if (options.length <= MOST_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} subtitle={subtitle} onClose={onClose}>
        <View role="radiogroup">{options.map(renderOption)}</View>
      </Sheet>
    );
  }

  const chosen = options.find((option) => option.value === value);
  return (
    <SheetFrame tall title={title} onAskToClose={onClose} onDraggedAway={onClose}>
      <Column style={styles.head}>
        <SheetTitle
          title={title}
          subtitle={subtitle ?? (chosen && `Now ${chosen.label}`)}
          onClose={onClose}
        />
        <SearchField
          label="Search"
          placeholder={`Search ${options.length} options`}
          value={search}
          onChangeText={setSearch}
        />
      </Column>
      <BottomSheetFlatList
        role="radiogroup"
        data={options.filter(({ label, detail = '' }) =>
          matchesSearch(`${label} ${detail}`, search),
        )}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SPACE.lg,
          paddingBottom: insets.bottom + SPACE.lg,
        }}
        ListEmptyComponent={<NoMatch title="No match" />}
      />
    </SheetFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  head: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  option: {
    minHeight: SIZE.target + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: palette.wash.accent },
}));
