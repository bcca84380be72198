import type { Estimate } from '@quoin/contract/estimates';
import type { ReactNode } from 'react';
import { MissingRecord } from '@/components/sync/MissingRecord';
import { estimateLink } from '@/estimates/links';
import { useVersion } from '@/estimates/useVersions';
import { WithEstimate, type Editor, type EstimateParams } from './WithEstimate';

export interface VersionEditor extends Editor {
  version: Estimate;
}

interface VersionProps {
  number: number;
  children: (editor: VersionEditor) => ReactNode;
}

/** Finds one saved version of an estimate, and stands in for its screen until it is there. */
export function WithVersion({ projectId, estimateId, ...props }: EstimateParams & VersionProps) {
  return (
    <WithEstimate projectId={projectId} estimateId={estimateId}>
      {(editor) => <Version editor={editor} {...props} />}
    </WithEstimate>
  );
}

function Version({ editor, number, children }: VersionProps & { editor: Editor }) {
  const { projectId, estimateId } = editor.estimate;
  const query = useVersion(editor.estimate, number);
  if (query.data) return children({ ...editor, version: query.data });
  return (
    <MissingRecord
      title={`Version ${number}`}
      back={{ label: 'Estimate', href: estimateLink(projectId, estimateId) }}
      query={query}
      what="this version"
    />
  );
}
