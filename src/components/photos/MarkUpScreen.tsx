import { photoSurface } from '@quoin/contract/marks';
import type { Size } from '@quoin/contract/points';
import { hasRole } from '@quoin/contract/projects';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { photoTitle } from '@/photos/categories';
import type { Photo } from '@/photos/gallery';
import { photoLink } from '@/photos/links';
import { usePhotoImage, usePhotos } from '@/photos/usePhotos';
import { useProject } from '@/projects/useProjects';
import { Canvas } from '../canvas/Canvas';
import { CanvasBody } from '../canvas/CanvasBody';
import { MarkShapes } from '../marks/MarkShapes';
import { MarkTools } from '../marks/MarkTools';
import { useMarking } from '../marks/useMarking';
import { Screen } from '../Screen';
import { FailedWrite } from '../sync/FailedWrite';
import { MissingRecord } from '../sync/MissingRecord';
import { QueryContent } from '../sync/QueryContent';
import { goBack } from '../TopBar';
import { FileImage } from './FileImage';
import { photosTab } from './photoRoutes';

const MAX_SCALE = 4;

export function MarkUpScreen({ projectId, photoId }: { projectId: string; photoId: string }) {
  const role = useProject(projectId)?.myRole;
  const { query, photos } = usePhotos(projectId);
  const photo = photos.find(({ id }) => id === photoId);

  if (role && !hasRole(role, 'editor')) return <Redirect href={photoLink(projectId, photoId)} />;
  if (photo) return <MarkUp photo={photo} />;
  return (
    <MissingRecord
      compact
      title="Mark up"
      back={photosTab(projectId)}
      query={query}
      what="this photo"
      absent={{ icon: 'image-outline', title: 'This photo is no longer here' }}
    />
  );
}

function MarkUp({ photo }: { photo: Photo }) {
  const image = usePhotoImage(photo, 'full');
  const thumbnail = usePhotoImage(photo, 'thumb');
  const marking = useMarking(photo.projectId, { attachmentId: photo.id });
  const [surface, setSurface] = useState<Size>();
  const back = { label: 'Photo', href: photoLink(photo.projectId, photo.id) };

  const renderCanvas = (uri: string) =>
    surface ? (
      <Canvas
        label={photoTitle(photo)}
        surface={surface}
        maxScale={MAX_SCALE}
        tool={marking.tool}
        renderPicture={() => (
          <View style={surface}>
            <FileImage uri={uri} alt="" contentFit="fill" allowDownscaling={false} />
          </View>
        )}
        renderOverlay={(viewport, drag) => (
          <MarkShapes marks={marking.shapesWith(drag, viewport.scale)} placing={viewport} />
        )}
      />
    ) : (
      <FileImage
        uri={uri}
        alt=""
        contentFit="contain"
        onLoad={({ source }) => setSurface(photoSurface(source))}
      />
    );

  return (
    <Screen compact title="Mark up" back={back}>
      <QueryContent query={{ ...image, data: image.data ?? thumbnail.data }} what="this photo">
        {(uri) => (
          <CanvasBody
            tools={
              <>
                <FailedWrite items={marking.unsent} />
                <MarkTools marking={marking} onDone={() => goBack(back.href)} />
              </>
            }
          >
            {renderCanvas(uri)}
          </CanvasBody>
        )}
      </QueryContent>
    </Screen>
  );
}
