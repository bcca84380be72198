import { documentName } from '@quoin/contract/documents';
import { hasRole, type Project } from '@quoin/contract/projects';
import { useState } from 'react';
import { documentChangeWrite } from '@/documents/changeWrite';
import { documentWrite } from '@/documents/documentWrite';
import { standingOf, type Standing } from '@/documents/listing';
import { useDocuments, usePageSearch } from '@/documents/useDocuments';
import { matchesSearch } from '@quoin/contract/matchesSearch';
import { useQueueItems } from '@/sync/useQueue';
import { EmptyState, NoMatch } from '../EmptyState';
import { ListBody } from '../ListBody';
import { Notice } from '../Notice';
import { SearchField } from '../SearchField';
import { Segments } from '../Segments';
import { FailedWrite } from '../sync/FailedWrite';
import { QueryContent } from '../sync/QueryContent';
import { DocumentMenu } from './DocumentMenu';
import { DocumentRow } from './DocumentRow';
import { KeepAll } from './Keeping';
import { NewDocumentSheet } from './NamingSheets';
import { useChosenFile } from './useChosenFile';

const STANDINGS = [
  { value: 'current', label: 'Current' },
  { value: 'superseded', label: 'Superseded' },
  { value: 'archived', label: 'Archived' },
] as const;

export function DocumentsTab({ project: { id: projectId, myRole } }: { project: Project }) {
  const { query, documents } = useDocuments(projectId);
  const uploads = useQueueItems(documentWrite, { projectId });
  const changes = useQueueItems(documentChangeWrite, { projectId });
  const [search, setSearch] = useState('');
  const [standing, setStanding] = useState<Standing>('current');
  const [menuId, setMenuId] = useState<string>();
  const chosen = useChosenFile(projectId);
  const words = search.trim();
  const { found, isSearching, isUnavailable } = usePageSearch(
    projectId,
    words,
    standing === 'archived',
  );
  const canAdd = hasRole(myRole, 'editor');

  const foundById = new Map(found?.map((document) => [document.id, document]));
  const matching = documents.filter(
    (document) => foundById.has(document.id) || matchesSearch(documentName(document), words),
  );
  const listed = matching.filter((document) => standingOf(document) === standing);
  const standings = STANDINGS.filter(
    ({ value }) =>
      value === 'current' ||
      value === standing ||
      documents.some((document) => standingOf(document) === value),
  );
  const inMenu = documents.find(({ id }) => id === menuId);

  function startAdding() {
    // The new document must not arrive hidden by a filter.
    setSearch('');
    setStanding('current');
    void chosen.pick({ multiple: true });
  }

  function renderEnding() {
    if (isSearching) return <Notice icon="search" message="Searching the pages…" />;
    if (listed.length > 0) return null;
    if (words) return <NoMatch title={`No ${standing} document matches`} />;
    if (documents.length > 0)
      return <EmptyState icon="documents-outline" title={`No ${standing} documents`} />;
    const firstStep = canAdd
      ? 'Add drawings and specifications from this phone’s files, or many at once in the office.'
      : 'Drawings and specifications that editors and approvers add will show here.';
    return <EmptyState icon="documents-outline" title="No documents yet" message={firstStep} />;
  }

  return (
    <>
      <ListBody
        data={listed}
        extraData={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <DocumentRow document={item} found={foundById.get(item.id)} onMenu={setMenuId} />
        )}
        onRefresh={query.refetch}
        floatingAction={
          canAdd ? { icon: 'add', label: 'Add document', onPress: startAdding } : undefined
        }
        filters={
          documents.length > 0 && (
            <>
              <SearchField
                label="Search documents"
                placeholder="Title, number or words on a page"
                maxLength={200}
                value={search}
                onChangeText={setSearch}
              />
              {standings.length > 1 && (
                <Segments
                  label="Show"
                  options={standings}
                  value={standing}
                  onChange={setStanding}
                />
              )}
            </>
          )
        }
        filteredBy={standing + words}
        header={
          documents.length > 0 && (
            <>
              <FailedWrite items={[...uploads, ...changes]} />
              {isUnavailable && (
                <Notice
                  tone="warning"
                  icon="cloud-offline"
                  message="Only titles and numbers were searched. The pages’ text needs a connection."
                />
              )}
              {!words && standing === 'current' && <KeepAll projectId={projectId} />}
            </>
          )
        }
        ListFooterComponent={
          <QueryContent query={query} what="the documents">
            {renderEnding}
          </QueryContent>
        }
      />
      {inMenu && <DocumentMenu document={inMenu} onClose={() => setMenuId(undefined)} />}
      {chosen.file && (
        <NewDocumentSheet
          key={chosen.file.id}
          file={chosen.file}
          documents={documents}
          onSubmit={chosen.add}
          onClose={chosen.close}
        />
      )}
    </>
  );
}
