import { idParams } from '@quoin/contract/endpoint';
import type { Model, ModelStatic } from 'sequelize';
import { notFound, parse } from '../http/errors';
import type { ProjectVisit } from './audiences';

/** The record that the address names with its `:id`, if it is this project's. */
export async function findProjectRecord<Record extends Model & { projectId: string }>(
  { params, project }: ProjectVisit,
  model: ModelStatic<Record>,
) {
  const record = await model.findByPk(parse(idParams, params, notFound).id);
  if (record?.projectId !== project.id) throw notFound();
  return record;
}
