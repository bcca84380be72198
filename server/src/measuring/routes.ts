import * as endpoints from '@quoin/contract/endpoints/measurements';
import { Document } from '../documents/models';
import { pageOf } from '../documents/pages';
import { route } from '../http/route';
import { member } from '../projects/access';
import { readMeasurement, removeMeasurement, saveMeasurement } from './measurements';
import { Measurement } from './models';
import { setScale } from './scales';

export const putScale = route(endpoints.putScale, {
  access: member('editor', Document),
  handle: ({ services: { db }, user, project, params, body, store }) =>
    store((transaction) =>
      setScale({ db, transaction, projectId: project.id }, pageOf(params), body, user.id),
    ),
});

export const postMeasurement = route(endpoints.postMeasurement, {
  access: member('editor', Document),
  handle: ({ services: { db }, user, project, params, body, store }) =>
    store((transaction) =>
      saveMeasurement({ db, transaction, projectId: project.id }, pageOf(params), body, user.id),
    ),
});

export const getMeasurement = route(endpoints.getMeasurement, {
  access: member('viewer', Measurement),
  handle: ({ params }) => readMeasurement(params.id),
});

export const deleteMeasurement = route(endpoints.deleteMeasurement, {
  access: member('editor', Measurement),
  handle: ({ services: { db }, project, params, store }) =>
    store((transaction) =>
      removeMeasurement({ db, transaction, projectId: project.id }, params.id),
    ),
});
