import type { Subject } from '@quoin/contract/evidence';
import { router } from 'expo-router';
import { evidenceLink } from '@/evidence/links';
import { useEvidenceCount } from '@/evidence/useEvidenceCount';
import { plural } from '@/lib/plural';
import { useProject } from '@/projects/useProjects';
import { IconButton } from '../IconButton';
import { LinkRow } from '../LinkRow';

interface EvidenceProps extends Subject {
  projectId: string;
  /** Makes it a lone button, and names its record to a screen reader. */
  buttonFor?: string;
  /** That button has no frame, for a row too tight to hold one. */
  quiet?: boolean;
}

/** The way to a record's photos and documents, which says how many it has. */
export function Evidence({ projectId, buttonFor, quiet, ...subject }: EvidenceProps) {
  const { photos, documents } = useEvidenceCount(projectId, subject);
  const isViewer = useProject(projectId)?.myRole === 'viewer';
  const held = [photos && plural(photos, 'photo'), documents && plural(documents, 'document')]
    .filter(Boolean)
    .join(' and ');
  if (!held && isViewer) return null;

  const title = held || 'Attach a photo or document';
  const framed = held ? 'primary' : 'secondary';
  const open = () => router.navigate(evidenceLink(projectId, subject));
  return buttonFor ? (
    <IconButton
      icon={held ? 'images' : 'attach'}
      variant={quiet ? 'quiet' : framed}
      label={`${title}, for ${buttonFor}`}
      onPress={open}
    />
  ) : (
    <LinkRow icon="attach" title={title} onPress={open} />
  );
}
