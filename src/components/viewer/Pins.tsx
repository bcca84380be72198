import type { Point } from '@quoin/contract/points';
import { G, Path } from 'react-native-svg';
import { toScreen, type Viewport } from '@/lib/viewport';
import { photoTitle } from '@/photos/categories';
import { Button, ButtonRow } from '../Button';
import { ON_PAPER } from '../canvas/paper';
import type { Drag } from '../canvas/tool';
import { Column } from '../Layout';
import { useSaveOnce } from '../useSaveOnce';
import { Text } from '../Text';
import { PIN_HEIGHT, type Pinning } from './usePinning';

const DROP = 'M0 0L-11 -13.3A14 14 0 1 1 11 -13.3Z';
const CAMERA = 'M-8 -4h4l1.5 -2h5l1.5 2h4v10h-16zM-3 1a3 3 0 1 0 6 0a3 3 0 1 0 -6 0';
const EXCLAMATION = 'M-2 -8h4v10h-4zM-2 4h4v4h-4z';

function Pin({ at: [x, y], isDefect, faint }: { at: Point; isDefect: boolean; faint?: boolean }) {
  return (
    <G transform={`translate(${x} ${y})`} opacity={faint ? 0.35 : 1}>
      <Path
        d={DROP}
        fill={isDefect ? ON_PAPER.danger : ON_PAPER.accent}
        stroke={ON_PAPER.paper}
        strokeWidth={1.5}
      />
      <Path
        d={isDefect ? EXCLAMATION : CAMERA}
        transform={`translate(0 ${-PIN_HEIGHT})`}
        fill={ON_PAPER.paper}
        fillRule="evenodd"
      />
    </G>
  );
}

/** A page's pins as SVG, and the one being placed. */
export function PinShapes({
  pinning,
  viewport,
  drag,
}: {
  pinning: Pinning;
  viewport: Viewport;
  drag: Drag | undefined;
}) {
  const placed = drag?.aim ?? pinning.point;
  return (
    <>
      {pinning.pinned.map(({ photo, point }) => (
        <Pin
          key={photo.id}
          at={toScreen(viewport, point)}
          isDefect={photo.defect === 'open'}
          faint={pinning.photo !== undefined}
        />
      ))}
      {placed && (
        <Pin at={toScreen(viewport, placed)} isDefect={pinning.photo?.defect === 'open'} />
      )}
    </>
  );
}

export function PinTools({ pinning, onDone }: { pinning: Pinning; onDone: () => void }) {
  function finish() {
    pinning.begin();
    onDone();
  }
  const { save, isSaving } = useSaveOnce<void>(pinning.save, finish);

  return (
    <>
      <Column gap="none">
        {pinning.photo && (
          <Text variant="strong" numberOfLines={2}>
            {photoTitle(pinning.photo)}
          </Text>
        )}
        <Text variant="caption">Tap where it was taken. Hold to magnify.</Text>
      </Column>
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={finish} />
        <Button
          label="Pin here"
          disabled={!pinning.point || !pinning.photo}
          busy={isSaving}
          onPress={save}
        />
      </ButtonRow>
    </>
  );
}
