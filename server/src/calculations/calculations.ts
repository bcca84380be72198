import type { Calculation as CalculationReply } from '@quoin/contract/calculations';
import type { Page, PageQuery } from '@quoin/contract/common';
import type { InferAttributes, Transaction } from 'sequelize';
import { calcType, memberOf } from '@quoin/engine/library';
import type { AdmittedProject } from '../http/access';
import { notFound } from '../http/errors';
import { pageBy } from '../http/paging';
import { untilNextWrite } from '../log/untilNextWrite';
import { Calculation } from './models';

export function presentCalculation(row: InferAttributes<Calculation>): CalculationReply {
  const { id, projectId, title, type, currentRevision, governing, updatedAt } = row;
  return {
    id,
    projectId,
    title,
    type,
    typeName: calcType(type).scope.name,
    member: memberOf(calcType(type), row.inputValues),
    currentRevision,
    status: governing?.pass === false ? 'failing' : 'ok',
    governing,
    links: row.links,
    outOfDate: row.outOfDate,
    archived: row.archived,
    authorId: row.authorId,
    signOff: row.signOff,
    updatedAt: updatedAt.toISOString(),
  };
}

const sharedPage = untilNextWrite<Page<CalculationReply>>((page) => JSON.stringify(page).length);

/** Oldest first, an order that no save changes, so that none slips between two pages. */
export function listCalculations(project: AdmittedProject, query: PageQuery) {
  return sharedPage(project, query, async () => {
    const page = pageBy('position', 'ASC', query);
    const rows = await Calculation.findAll(page.where({ projectId: project.id }));
    return page.of(rows, presentCalculation);
  });
}

export async function findCalculation(id: string, transaction?: Transaction) {
  const calculation = await Calculation.findByPk(id, { raw: true, transaction });
  if (!calculation) throw notFound();
  return calculation;
}
