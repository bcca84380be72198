import type { AlternateChoice, LineSettlement, PackageLines } from '@quoin/contract/packages';
import type { QuotationPrices } from '@quoin/contract/quotations';
import { readUser } from '../auth/users';
import { refused, refusedField } from '../http/errors';
import { logDeed, logRemark } from '../log/notes';
import { toAmount } from '../money';
import { asSeen } from './levelling/tender';
import { isLongPackage } from './linePages';
import { Package, Settlement } from './models';
import { readPackage } from './packages';
import { lockPackage, lockPackageOf, requireOpenAsSeen, revisePackage } from './packageVersions';
import type { WriteScope } from './scope';
import { readSheet } from './sheets';

// What an approver decides about a package's levelling, short of accepting or rejecting.

async function endWith(scope: WriteScope, { id, name }: Package, deed: string) {
  const { userId, transaction } = scope;
  const { displayName } = await readUser(userId, transaction);
  logDeed(scope, `${deed}, in the package ${name}`);
  return revisePackage(scope, id, { sentence: `${displayName} ${deed}.`, decidedBy: userId });
}

export async function settleLine(scope: WriteScope, quotationId: string, request: LineSettlement) {
  const { userId, transaction } = scope;
  const { lineId: rowId, baseVersion } = request;
  const locked = await lockPackageOf(scope, quotationId);
  await requireOpenAsSeen(scope, locked, baseVersion);
  const { held, quotation } = locked;
  const figures = held.comparison.quotations.find(({ id }) => id === quotationId);
  if (!quotation || !figures) throw refused('That quotation has been withdrawn.');

  if (isLongPackage(held.comparison)) scope.moveToThread?.();
  const { lines } = await readSheet<PackageLines>(scope, held.comparison.linesDigest);
  const line = lines.find(({ id, basis }) => id === rowId && basis !== 'rateOnly');
  if (!line) throw refusedField('lineId', `${held.name} has no such line in its totals.`);
  const subject = `line ${line.boqRef} from ${quotation.supplierName}`;
  if (!request.isSettled) {
    await Settlement.destroy({ where: { quotationId, rowId }, transaction });
    return endWith(scope, held, `reopened ${subject}`);
  }

  const prices = await readSheet<QuotationPrices>(scope, figures.pricesDigest);
  const price = prices.lines.find(({ boqRef }) => boqRef === line.boqRef);
  const allowance = request.allowance ? toAmount(request.allowance) : null;
  if (allowance && price?.flag) {
    const message = 'This line is levelled on its dearer reading until the quotation is revised.';
    throw refusedField('allowance', message);
  }
  const { note } = request;
  logRemark(scope, note);
  await Settlement.upsert(
    { quotationId, rowId, seen: asSeen(line, price), allowance, note, userId, at: new Date() },
    { transaction },
  );
  return endWith(scope, held, `${allowance ? 'set an allowance for' : 'confirmed'} ${subject}`);
}

export async function chooseAlternate(scope: WriteScope, id: string, choice: AlternateChoice) {
  const { name, isTaken, baseVersion } = choice;
  const locked = await lockPackage(scope, id);
  await requireOpenAsSeen(scope, locked, baseVersion);
  const { held } = locked;
  const alternate = held.comparison.alternates.find((each) => each.name === name);
  if (!alternate) throw refusedField('name', `${held.name} has no alternate named ${name}.`);
  if (alternate.isTaken === isTaken) return readPackage(scope, id);

  const others = held.takenAlternates.filter((each) => each !== name);
  const takenAlternates = isTaken ? [...others, name] : others;
  await Package.update({ takenAlternates }, { where: { id }, transaction: scope.transaction });
  return endWith(scope, held, `${isTaken ? 'took in' : 'left out'} the alternate ${name}`);
}
