import { isUncoded } from '@quoin/contract/budget';
import { hasForecast } from '@quoin/contract/forecast';
import type { Project } from '@quoin/contract/projects';
import { budgetLineKind, packageKind, purchaseOrderKind } from '@quoin/contract/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExpenses, type HeldLine } from '@/budget/useBudget';
import { useVariations } from '@/budget/variations';
import { formatDateTime } from '@/lib/dates';
import { projectLink } from '@/projects/links';
import { useProject } from '@/projects/useProjects';
import { useRecord, useRecords } from '@/sync/useRecords';
import { SPACE } from '@/theme';
import { ListBody } from '../ListBody';
import { Notice } from '../Notice';
import { MissingProject } from '../projects/MissingProject';
import { Screen } from '../Screen';
import { SectionLabel } from '../SectionLabel';
import { MissingRecord } from '../sync/MissingRecord';
import { OfflineBanner } from '../sync/OfflineBanner';
import { QueryContent } from '../sync/QueryContent';
import { Text } from '../Text';
import type { Parent } from '../TopBar';
import { BudgetHeadline } from './BudgetHeadline';
import { explainUncoded } from './CostCodeRow';
import { ExpenseRow, OrderRow, PackageRow } from './CostRows';
import { useVariationDecisions } from './useVariationDecisions';
import { VariationCard } from './VariationCard';

export function CostCodeScreen({ projectId, costCode }: { projectId: string; costCode: string }) {
  const project = useProject(projectId);
  const query = useRecord(budgetLineKind, projectId, costCode);
  const back: Parent = { label: 'Budget', href: projectLink(projectId, 'budget') };

  if (!project) return <MissingProject />;
  if (query.data) return <CostCode project={project} line={query.data} back={back} />;
  return (
    <MissingRecord
      title="Cost code"
      back={back}
      query={{ ...query, data: query.isWhole || undefined }}
      what="this cost code"
      absent={{
        icon: 'bar-chart-outline',
        title: 'This cost code is not here',
        message: 'It may have been changed on the web. Go back to see the others.',
      }}
    />
  );
}

function section(title: string, rows: ReactElement[]) {
  const heading = (
    <View key={title} style={styles.spaced}>
      <SectionLabel>{title}</SectionLabel>
    </View>
  );
  return rows.length > 0 ? [heading, ...rows] : [];
}

function CostCode({ project, line, back }: { project: Project; line: HeldLine; back: Parent }) {
  const { id, currency } = project;
  const isOwn = ({ costCode }: { costCode: string | null }) => (costCode ?? '') === line.costCode;
  const { data: allOrders = [], refetch } = useRecords(purchaseOrderKind, id);
  const orders = allOrders.filter(isOwn);
  const packages = (useRecords(packageKind, id).data ?? []).filter(
    (one) => isOwn(one) && !one.liveOrderId,
  );
  const orderIds = new Set(orders.map((order) => order.id));
  const variations = (useVariations(id).data ?? []).filter((one) =>
    orderIds.has(one.purchaseOrderId),
  );
  const expenses = useExpenses(line);
  const decisions = useVariationDecisions(project);
  const title = `${line.costCode} ${line.name}`.trim();

  const expenseRows = (expenses.data?.items ?? []).map((one) => (
    <ExpenseRow key={one.id} expense={one} currency={currency} />
  ));
  const rows = [
    section(
      'Packages',
      packages.map((one) => <PackageRow key={one.id} pack={one} currency={currency} />),
    ),
    section(
      'Orders',
      orders.map((one) => <OrderRow key={one.id} order={one} currency={currency} />),
    ),
    section(
      'Variations',
      variations.map((one) => (
        <View key={one.id} style={styles.spaced}>
          <VariationCard project={project} variation={one} decisions={decisions} />
        </View>
      )),
    ),
    section(
      'Invoices and other costs',
      isUncoded(line) ? [] : [...expenseRows, <ExpensesEnd key="end" query={expenses} />],
    ),
  ].flat();

  return (
    <Screen title={title} back={back} banner={<OfflineBanner projectId={id} />}>
      <ListBody
        data={rows}
        keyExtractor={({ key }) => String(key)}
        renderItem={({ item }) => item}
        header={
          isUncoded(line) && hasForecast(line) ? (
            <Notice
              message={`${explainUncoded(line, currency)} Give each a cost code on the web, to set it against its own budget.`}
            />
          ) : (
            <BudgetHeadline subject={title} figures={line} currency={currency} />
          )
        }
        onRefresh={refetch}
      />
      {decisions.reasonSheet}
    </Screen>
  );
}

/** Says why the list above it may not add up to the code's actuals. */
function ExpensesEnd({ query }: { query: ReturnType<typeof useExpenses> }) {
  return (
    <View style={styles.spaced}>
      <QueryContent query={query} what="this code’s invoices">
        {({ items, nextCursor }) => (
          <>
            {items.length === 0 && <Text variant="caption">None has been entered.</Text>}
            {nextCursor ? <Text variant="caption">Earlier ones are on the web.</Text> : null}
            {query.error && (
              <Text variant="caption">{`As last read, on ${formatDateTime(query.dataUpdatedAt)}.`}</Text>
            )}
          </>
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: SPACE.md } });
