import { DEFECT_NAMES } from '@quoin/contract/attachments';
import { useState } from 'react';
import { formatDate } from '@/lib/dates';
import { plural } from '@/lib/plural';
import { CATEGORY_OPTIONS } from '@/photos/categories';
import { dayOf, passes, type PhotoFilter } from '@/photos/filter';
import type { Photo } from '@/photos/gallery';
import { Button, ButtonRow } from '../Button';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import type { Option } from '../option';
import { SearchField } from '../SearchField';
import { Segments } from '../Segments';
import { OptionSheet } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import { SheetItem } from '../sheets/SheetItem';

interface FilterProps {
  photos: Photo[];
  filter: PhotoFilter;
  onChange: (filter: PhotoFilter) => void;
}

const CATEGORIES = [{ value: 'all', label: 'All' }, ...CATEGORY_OPTIONS] as const;

const PARTS = [
  { name: 'defect', title: 'Defects', icon: 'flag-outline', any: 'Any photo' },
  { name: 'author', title: 'Added by', icon: 'person-outline', any: 'Anyone' },
  { name: 'from', title: 'From', icon: 'calendar-outline', any: 'The first day' },
  { name: 'to', title: 'Until', icon: 'calendar-outline', any: 'The last day' },
] as const;
type Part = (typeof PARTS)[number];

/** Only what some photo has is offered. */
function optionsOf({ name, any }: Part, photos: Photo[]): Option[] {
  const found = {
    defect: () => Object.entries(DEFECT_NAMES),
    author: () => [...new Map(photos.map((photo) => [photo.uploadedBy, photo.uploaderName]))],
    day: () =>
      [...new Set(photos.map(dayOf))].map((day): [string, string] => [day, formatDate(day)]),
  }[name === 'from' || name === 'to' ? 'day' : name]();
  return [{ value: '', label: any }, ...found.map(([value, label]) => ({ value, label }))];
}

function FilterSheet({ photos, filter, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const [choosing, setChoosing] = useState<Part>();
  if (choosing) {
    return (
      <OptionSheet
        title={choosing.title}
        options={optionsOf(choosing, photos)}
        value={filter[choosing.name] ?? ''}
        onChange={(value) => onChange({ ...filter, [choosing.name]: value || undefined })}
        onClose={() => setChoosing(undefined)}
      />
    );
  }
  const count = photos.filter((photo) => passes(photo, filter)).length;
  return (
    <Sheet title="Filter photos" onClose={onClose}>
      {PARTS.map((part) => (
        <SheetItem
          key={part.name}
          icon={part.icon}
          label={part.title}
          detail={
            optionsOf(part, photos).find(({ value }) => value === (filter[part.name] ?? ''))?.label
          }
          onPress={() => setChoosing(part)}
        />
      ))}
      <ButtonRow>
        <Button variant="secondary" label="Clear" onPress={() => onChange({})} />
        <Button label={`Show ${plural(count, 'photo')}`} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}

export function PhotoFilters({ onReport, ...props }: FilterProps & { onReport: () => void }) {
  const { filter, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  const inUse = PARTS.filter(({ name }) => filter[name]).length;
  return (
    <>
      <Row>
        <Column fill>
          <SearchField
            label="Search photos"
            value={filter.search ?? ''}
            onChangeText={(search) => onChange({ ...filter, search })}
          />
        </Column>
        <IconButton
          icon="options-outline"
          variant={inUse ? 'primary' : 'secondary'}
          label={inUse ? `Filters, ${inUse} in use` : 'Filters'}
          onPress={() => setOpen(true)}
        />
        <IconButton icon="document-text-outline" label="Make a report" onPress={onReport} />
      </Row>
      <Segments
        label="Show category"
        options={CATEGORIES}
        value={filter.category ?? 'all'}
        onChange={(chosen) =>
          onChange({ ...filter, category: chosen === 'all' ? undefined : chosen })
        }
      />
      {isOpen && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
