import type { Calculation as CalculationReply } from '@quoin/contract/calculations';
import type { PageQuery } from '@quoin/contract/common';
import { Op, type InferAttributes } from 'sequelize';
import { z } from 'zod';
import { calcType } from '../engineering/library';
import { notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { Calculation } from './models';

export function presentCalculation(row: InferAttributes<Calculation>): CalculationReply {
  const { id, projectId, title, type, currentRevision, governing, updatedAt } = row;
  return {
    id,
    projectId,
    title,
    type,
    typeName: calcType(type).scope.name,
    currentRevision,
    status: governing.pass ? 'ok' : 'failing',
    governing,
    updatedAt: updatedAt.toISOString(),
  };
}

/** Oldest first, an order that no save changes, so that none slips between two pages. */
export async function listCalculations(projectId: string, { limit, cursor }: PageQuery) {
  const rows = await Calculation.findAll({
    where: { projectId, position: { [Op.gt]: readCursor(cursor, z.int32()) ?? 0 } },
    order: ['position'],
    limit: limit + 1,
    raw: true,
  });
  return toPage(rows, limit, ({ position }) => position, presentCalculation);
}

export async function findCalculation(id: string) {
  const calculation = await Calculation.findByPk(id, { raw: true });
  if (!calculation) throw notFound();
  return calculation;
}
