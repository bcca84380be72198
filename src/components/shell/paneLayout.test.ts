import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreesWith, routeOf, shows } from '@/lib/routes';
import { listsBeside, listWidthIn, openedFrom } from './paneLayout';

const PROJECT = 'projects/[projectId]/index';
const DOCUMENT = 'projects/[projectId]/documents/[documentId]';

const project = { key: 'project', name: PROJECT, params: { projectId: 'p', tab: 'documents' } };
const plan = { key: 'plan', name: DOCUMENT, params: { projectId: 'p', documentId: 'plan' } };
const named = (name: string) => ({ key: name, name });

test('the smallest tablet has two panes either way up, and a narrow window has one', () => {
  assert.deepEqual([507, 744, 768, 1024].map(listWidthIn), [undefined, 344, 361, 400]);
});

test('a screen stands beside the nearest list, unless a whole-window screen is between', () => {
  const stack = ['index', 'list 1', 'a', 'b', 'list 2', 'c', 'settings', 'd'].map(named);
  assert.deepEqual(
    listsBeside(stack, (key) => key.startsWith('list')),
    [undefined, undefined, 'list 1', 'list 1', undefined, 'list 2', undefined, undefined],
  );
});

test('a link names its route, with its values as text', () => {
  const names = ['index', PROJECT, DOCUMENT];
  const params = { ...plan.params, page: 2, at: undefined };
  const linked = routeOf({ pathname: `/${DOCUMENT}`, params }, names);
  assert.deepEqual(linked, { name: DOCUMENT, params: { ...plan.params, page: '2' } });
  assert.deepEqual(routeOf('/', names), { name: 'index', params: {} });
  assert.ok(shows({ ...plan, ...linked }, plan));
  assert.ok(!shows(plan, linked));
  assert.ok(agreesWith(plan, linked));
  assert.ok(!agreesWith(project, { name: PROJECT, params: { tab: 'budget' } }));
});

test('what a list opens takes the place of all that was beside it', () => {
  const stack = [named('index'), project, plan, named('form')];
  const section = { name: DOCUMENT, params: { projectId: 'p', documentId: 'section' } };
  const budget = { name: PROJECT, params: { projectId: 'p', tab: 'budget' } };
  const again = { name: plan.name, params: plan.params };
  assert.deepEqual(openedFrom(stack, 1, section), [stack[0], project, section]);
  assert.deepEqual(openedFrom(stack, 1, again), [stack[0], project, plan]);
  assert.deepEqual(openedFrom(stack, 1, budget), [stack[0], { ...project, ...budget }]);
});
