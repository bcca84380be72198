import { documentName } from '@quoin/contract/documents';
import type { Point, Size } from '@quoin/contract/points';
import { hasRole } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Opening } from '@/documents/links';
import { usePageTiles } from '@/documents/useTiles';
import { nearest, REACH } from '@/lib/nearness';
import { distanceToTracing } from '@/measuring/tracing';
import { photoLink } from '@/photos/links';
import { useProject } from '@/projects/useProjects';
import { SPACE } from '@/theme';
import { Canvas } from '../canvas/Canvas';
import { CanvasBody } from '../canvas/CanvasBody';
import type { CanvasTool } from '../canvas/tool';
import { documentsTab } from '../documents/wording';
import { MarkShapes } from '../marks/MarkShapes';
import { MarkTools } from '../marks/MarkTools';
import { useMarking } from '../marks/useMarking';
import { MeasuredShapes } from '../measuring/MeasuredShapes';
import { MeasurementSheet } from '../measuring/MeasurementSheet';
import { MeasureTools } from '../measuring/MeasureTools';
import { MeasuringConflict } from '../measuring/MeasuringConflict';
import { useMeasuring } from '../measuring/useMeasuring';
import { Screen } from '../Screen';
import { FailedWrite } from '../sync/FailedWrite';
import { goBack } from '../TopBar';
import { PageMenu } from './PageMenu';
import { PageFacts, PageStatus } from './PageStatus';
import { PageTurner, type OpenPage } from './PageTurner';
import { PinShapes, PinTools } from './Pins';
import { ReadingTools, type Mode } from './ReadingTools';
import { SupersededBar, SupersededStamp } from './Superseded';
import { Tiles } from './Tiles';
import { usePinning } from './usePinning';

interface PageScreenProps extends OpenPage {
  size: Size;
  /** The size of its sharpest image, in pixels. */
  sharpest: Size;
  opening: Opening;
}

/** How much of the screen one pixel of the sharpest image may cover. */
const LARGEST_PIXEL = 2;

export function PageScreen({ size, sharpest, opening, ...open }: PageScreenProps) {
  const { document, number } = open;
  const { projectId, id: documentId } = document;
  const page = { projectId, documentId, page: number };
  const canEdit = hasRole(useProject(projectId)?.myRole ?? 'viewer', 'editor');
  const tiles = usePageTiles(page);
  const marking = useMarking(projectId, { documentId, page: number });
  const measuring = useMeasuring(page);
  const pinning = usePinning(page, opening.pinPhotoId);
  const [chosenMode, setMode] = useState<Mode | undefined>(opening.pinPhotoId ? 'pin' : undefined);
  const mode = chosenMode ?? (measuring.restored ? 'measure' : 'read');
  /** The measurement that was last brought into view, and the one whose sheet is open. */
  const [soughtId, setSoughtId] = useState(opening.measurementId);
  const [openId, setOpenId] = useState<string>();

  const [sought, opened] = [soughtId, openId].map((wanted) =>
    measuring.measurements.find(({ id }) => id === wanted),
  );
  const unsent = [...marking.unsent, ...measuring.unsent, ...pinning.unsent];
  const isPdf = document.format === 'pdf';
  const back = documentsTab(projectId);
  const read = () => setMode('read');

  function openAt(point: Point, scale: number) {
    const photo = pinning.pinnedAt(point, scale);
    if (photo) router.push(photoLink(projectId, photo.id));
    else
      setOpenId(
        nearest(measuring.measurements, (one) => distanceToTracing(point, one), REACH / scale)?.id,
      );
  }

  const modes = {
    read: {
      tool: { does: 'tap', onTap: openAt } satisfies CanvasTool,
      tools: (
        <ReadingTools
          canEdit={canEdit}
          measurements={measuring.measurements}
          pinning={pinning}
          onMode={setMode}
          onSeek={setSoughtId}
          onOpen={setOpenId}
        />
      ),
    },
    mark: { tool: marking.tool, tools: <MarkTools marking={marking} onDone={read} /> },
    measure: {
      tool: measuring.tool,
      tools: (
        <MeasureTools
          measuring={measuring}
          isPdf={isPdf}
          onOpen={setOpenId}
          onDone={async () => (await measuring.begin()) && read()}
        />
      ),
    },
    pin: {
      tool: pinning.tool,
      tools: (
        <PinTools pinning={pinning} onDone={opening.pinPhotoId ? () => goBack(back.href) : read} />
      ),
    },
  };

  return (
    <Screen
      compact
      title={documentName({ ...document, revision: '' })}
      summary={<PageFacts document={document} scale={measuring.scale} />}
      back={back}
      actions={<PageMenu {...open} hasUnsent={unsent.length > 0} />}
    >
      <CanvasBody
        slim={mode === 'read' && unsent.every(({ state }) => state === 'pending')}
        tools={
          <>
            <FailedWrite items={unsent} />
            <MeasuringConflict measuring={measuring} isPdf={isPdf} />
            {modes[mode].tools}
          </>
        }
      >
        <SupersededBar document={document} page={number} />
        <Canvas
          label={`Page ${number} of ${documentName(document)}`}
          surface={size}
          maxScale={(LARGEST_PIXEL * sharpest.width) / size.width}
          focus={sought?.points ?? (opening.at ? [opening.at] : measuring.restored?.points)}
          tool={modes[mode].tool}
          renderPicture={(viewport) => (
            <Tiles tiles={tiles} page={size} sharpest={sharpest} viewport={viewport} />
          )}
          renderOverlay={(viewport, drag) => (
            <>
              <MarkShapes
                marks={marking.shapesWith(mode === 'mark' ? drag : undefined, viewport.scale)}
                placing={viewport}
              />
              <MeasuredShapes
                measuring={measuring}
                viewport={viewport}
                drag={mode === 'measure' ? drag : undefined}
                chosenId={openId ?? soughtId}
              />
              <PinShapes
                pinning={pinning}
                viewport={viewport}
                drag={mode === 'pin' ? drag : undefined}
              />
            </>
          )}
        >
          {document.supersededBy && <SupersededStamp />}
          <PageStatus tiles={tiles} unsent={unsent} />
          {document.pages.length > 1 && (mode === 'read' || opening.pinPhotoId) && (
            <View style={styles.turner}>
              <PageTurner {...open} />
            </View>
          )}
        </Canvas>
      </CanvasBody>
      {opened && (
        <MeasurementSheet
          projectId={projectId}
          measurement={opened}
          canEdit={canEdit}
          onAdjust={() => {
            measuring.adjust(opened);
            setMode('measure');
            setOpenId(undefined);
            setSoughtId(undefined);
          }}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  turner: { position: 'absolute', left: SPACE.md, bottom: SPACE.md },
});
