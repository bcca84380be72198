import { useState } from 'react';
import type { ShownDocument } from '@/documents/listing';
import { useLargeText } from '@/theme';
import { Chip } from '../Chip';
import { PageThumbnail } from '../documents/PageThumbnail';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { OptionSheet } from '../sheets/OptionSheet';

export interface OpenPage {
  document: ShownDocument;
  number: number;
  onTurn: (number: number) => void;
}

export function PageTurner({ document, number, onTurn }: OpenPage) {
  const [isChoosing, setChoosing] = useState(false);
  const largeText = useLargeText();
  const count = document.pages.length;
  return (
    <Row gap="xs">
      {!largeText && (
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={number === 1}
          onPress={() => onTurn(number - 1)}
        />
      )}
      <Chip picker label={`${number} of ${count}`} onPress={() => setChoosing(true)} />
      {!largeText && (
        <IconButton
          icon="chevron-forward"
          label="Next page"
          disabled={number === count}
          onPress={() => onTurn(number + 1)}
        />
      )}
      {isChoosing && (
        <OptionSheet
          title="Pages"
          options={document.pages.map(({ tiles, failure }, index) => ({
            value: String(index + 1),
            label: `Page ${index + 1}`,
            detail: tiles ? undefined : (failure ?? 'Being prepared'),
            picture: <PageThumbnail document={document} page={index + 1} />,
          }))}
          value={String(number)}
          onChange={(chosen) => onTurn(Number(chosen))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
