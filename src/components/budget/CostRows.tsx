import type { Expense, PurchaseOrder } from '@quoin/contract/budget';
import type { PackageSummary } from '@quoin/contract/packages';
import { router } from 'expo-router';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { packageLink } from '@/procurement/links';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const ENDINGS = { open: '', entered: '', closed: ' · Closed', void: ' · Void, not counted' };

export function PackageRow({ pack, currency }: { pack: PackageSummary; currency: string }) {
  const { id, projectId, name, award } = pack;
  return (
    <ListRow
      title={name}
      subtitle={award ? `Awarded at ${formatMoney(award.total, currency)}` : 'Out to tender'}
      trailing={<Icon name="chevron-forward" />}
      onPress={() => router.push(packageLink(projectId, id))}
    />
  );
}

export function OrderRow({ order, currency }: { order: PurchaseOrder; currency: string }) {
  const { number, supplierName, status, amount, revisedAmount, invoiced } = order;
  return (
    <ListRow
      code={`Order ${number}${ENDINGS[status]}`}
      title={supplierName}
      subtitle={`${formatMoney(invoiced, currency)} invoiced`}
      figure={formatMoney(revisedAmount, currency)}
      figureNote={
        revisedAmount === amount ? undefined : `Originally ${formatMoney(amount, currency)}`
      }
    />
  );
}

export function ExpenseRow({ expense, currency }: { expense: Expense; currency: string }) {
  const { description, purchaseOrderNumber, status, amount, createdAt } = expense;
  const against = purchaseOrderNumber ? `Order ${purchaseOrderNumber}` : 'No order';
  return (
    <ListRow
      title={description}
      subtitle={`${formatDate(createdAt)} · ${against}${ENDINGS[status]}`}
      figure={formatMoney(amount, currency)}
    />
  );
}
