import { loadLetter } from '@quoin/contract/calcLinks';
import { sourceIds } from '@quoin/contract/loadPath';
import { lanesIn, layOutPaths } from '@quoin/contract/loadPathLayout';
import { hasRole } from '@quoin/contract/projects';
import { StyleSheet } from 'react-native';
import { calculationLink, calculationsLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { useCalculations } from '@/calculations/useCalculations';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { ListBody } from '@/components/ListBody';
import { Narrower } from '@/components/Room';
import { Screen } from '@/components/Screen';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryContent } from '@/components/sync/QueryContent';
import { TappableRow } from '@/components/TappableRow';
import { Text } from '@/components/Text';
import { useProject } from '@/projects/useProjects';
import { SIZE, SPACE, useLargeText } from '@/theme';
import { EditBadge, VerdictBadges } from './badges';
import { TypeSketch } from './figure/TypeSketch';
import { MemberName } from './MemberName';
import { PathLines, pathWidth } from './PathLines';
import { UpdateNotice } from './UpdateNotice';
import { quantityText, utilisationText, verdictTone } from './wording';

export function LoadPathScreen({ projectId }: { projectId: string }) {
  const query = useCalculations(projectId);
  const project = useProject(projectId);
  const calculations = query.data?.filter(({ archived }) => !archived) ?? [];
  const rows = layOutPaths(calculations).flatMap((path) =>
    path.map((row) => ({ ...row, lanes: lanesIn(path), isLast: row === path.at(-1) })),
  );

  return (
    <Screen
      title="Load path"
      subtitle={project?.name}
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
    >
      <QueryContent query={query} what="the calculations">
        {() => (
          <ListBody
            data={rows}
            keyExtractor={({ member }) => member.id}
            renderItem={({ item: { member, isLast, ...row } }) => (
              <TappableRow
                link={calculationLink(projectId, member.id)}
                style={[styles.row, isLast && styles.last]}
              >
                <PathLines {...row} tone={toneOf(member)} />
                <Narrower by={pathWidth(row.lanes)}>
                  <Member calculation={member} />
                </Narrower>
              </TappableRow>
            )}
            header={
              <UpdateNotice
                projectId={projectId}
                calculations={calculations}
                canEdit={hasRole(project?.myRole ?? 'viewer', 'editor')}
              />
            }
            empty={
              <EmptyState
                icon="git-merge-outline"
                title="Nothing is linked yet"
                message="In Edit inputs, tap the link beside a load to take it from the member above."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function toneOf({ edits, governing, doubt }: Listed) {
  if (edits.length > 0) return 'warning';
  return governing || doubt ? verdictTone(governing ?? { pass: true }, doubt) : 'neutral';
}

/** `G 12.3 kN, Q 4 kN from Beam B1` */
function takenFrom(links: Listed['links'], id: string) {
  const own = links.filter(({ calculationId }) => calculationId === id);
  const figures = own.map((link) => loadLetter(link.load) + quantityText(link));
  return `${figures.join(' · ')} from ${own[0]?.title}`;
}

function Member({ calculation }: { calculation: Listed }) {
  const { type, links, governing, doubt } = calculation;
  const [edit] = calculation.edits;
  const largeText = useLargeText();
  return (
    <Column fill gap="xs" style={styles.words}>
      <Row gap="md" align="flex-start">
        <Column fill gap="none">
          <MemberName calculation={calculation} />
        </Column>
        {!largeText && <TypeSketch type={type} />}
      </Row>
      {sourceIds({ links }).map((id) => (
        <Text key={id} variant="caption">
          {takenFrom(links, id)}
        </Text>
      ))}
      {edit && <EditBadge edit={edit} />}
      {!edit && (governing || doubt) && (
        <Row wrap>
          <VerdictBadges checks={governing ? [governing] : []} doubt={doubt} />
          {governing && (
            <Text variant="caption">{`${governing.label} ${utilisationText(governing)}`}</Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, flexDirection: 'row' },
  last: { marginBottom: SPACE.xl },
  words: { paddingVertical: SPACE.md },
});
