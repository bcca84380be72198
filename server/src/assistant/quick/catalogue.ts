import type { Capabilities, ChatContext } from '@quoin/contract/assistant';
import { refusedField } from '../../http/errors';
import type { Answer, Subject } from '../answer';
import { makeItPass, whatChanged, whatGoverns } from './calculationAnswers';
import { needsAttention } from './needsAttention';
import { budgetOverruns, lowestQuotations } from './projectAnswers';

type QuickQuestion = Capabilities['questions'][number] & {
  answer(subject: Subject): Promise<Answer>;
};

function about(
  contextType: ChatContext['contextType'],
  questions: Omit<QuickQuestion, 'contextType'>[],
) {
  return questions.map((question): QuickQuestion => ({ contextType, ...question }));
}

/** Answered from the records and the solver, with no model. In the order that the phone shows. */
export const QUICK_QUESTIONS = [
  ...about('calculation', [
    { key: 'what-governs', label: 'What governs?', answer: whatGoverns },
    { key: 'make-it-pass', label: 'Make it pass', answer: makeItPass },
    { key: 'what-changed', label: 'What changed?', answer: whatChanged },
  ]),
  ...about('project', [
    { key: 'needs-attention', label: 'What needs attention?', answer: needsAttention },
    { key: 'budget-overruns', label: 'Where is the budget overrun?', answer: budgetOverruns },
    { key: 'lowest-quotations', label: 'Which quotations are lowest?', answer: lowestQuotations },
  ]),
];

export function quickQuestion(contextType: ChatContext['contextType'], key: string | null) {
  const offered = QUICK_QUESTIONS.filter((question) => question.contextType === contextType);
  const found = offered.find((question) => question.key === key);
  if (found) return found;
  const keys = offered.map((question) => question.key).join(', ');
  throw refusedField('question', `The quick questions about a ${contextType} are ${keys}.`);
}
