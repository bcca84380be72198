import { captionField, type AttachmentChange } from '@quoin/contract/attachments';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { useState } from 'react';
import { startReading } from '@/lib/reading';
import { CATEGORY_OPTIONS } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { Button } from '../Button';
import { FieldFrame } from '../FieldFrame';
import { Segments } from '../Segments';
import { Sheet } from '../sheets/Sheet';
import { useSheetForm } from '../sheets/useSheetForm';
import { TextField } from '../TextField';

interface EditPhotoSheetProps {
  photo: Photo;
  /** Says whether the change was kept. */
  onChange: (change: AttachmentChange) => Promise<boolean>;
  onClose: () => void;
}

function readDetails(
  { caption, category }: Pick<Photo, 'caption' | 'category'>,
  locale: NumberLocale,
) {
  const read = startReading(locale);
  return read.finish({ category, caption: read.text('caption', captionField, caption) });
}

export function EditPhotoSheet({ photo, onChange, onClose }: EditPhotoSheetProps) {
  const [seen] = useState({ caption: photo.caption, category: photo.category });
  // Two writes, so that giving way over the caption does not undo the category.
  const form = useSheetForm(seen, readDetails, async ({ caption, category }) => {
    if (category !== seen.category && !(await onChange({ category }))) return;
    if (caption === seen.caption || (await onChange({ caption, captionWas: seen.caption })))
      onClose();
  });
  return (
    <Sheet title="Edit photo" dirty={form.dirty} onClose={onClose}>
      <TextField
        multiline
        label="Caption"
        placeholder="What it shows, and where"
        {...form.field('caption')}
      />
      <FieldFrame label="Category">
        <Segments
          label="Category"
          options={CATEGORY_OPTIONS}
          value={form.values.category}
          onChange={(category) => form.set({ category })}
        />
      </FieldFrame>
      <Button label="Save" onPress={form.submit} />
    </Sheet>
  );
}
