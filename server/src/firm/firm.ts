import type { FirmChange, Firm as FirmReply } from '@quoin/contract/firm';
import type { Transaction } from 'sequelize';
import type { Letterhead } from '../pdf/letterhead';
import { Firm } from './models';

export function readLetterhead(transaction?: Transaction): Promise<Letterhead> {
  const attributes = ['name', 'address', 'contact', 'logo'];
  return Firm.findOne({ attributes, raw: true, rejectOnEmpty: true, transaction });
}

export async function readFirm(transaction?: Transaction): Promise<FirmReply> {
  const { logo, ...texts } = await readLetterhead(transaction);
  return { ...texts, hasLogo: logo !== null };
}

export async function changeFirm(
  change: FirmChange | Pick<Firm, 'logo'>,
  transaction: Transaction,
) {
  await Firm.update(change, { where: { id: true }, transaction });
  return readFirm(transaction);
}
