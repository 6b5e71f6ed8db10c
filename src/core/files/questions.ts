import type { FileStatus } from './types';

export type Option<Value extends string = string> = { value: Value; label: string };

/** Something that the file leaves open. */
export type Question<Value extends string = string> = {
  id: 'person' | 'order' | 'dateColumn' | 'statusColumn' | 'status' | `word:${string}`;
  text: string;
  options: Option<Value>[];
};

/** For a file that names no status. */
export const STATUS_OPTIONS: Option<FileStatus>[] = [
  { value: 'office', label: 'Office days' },
  { value: 'wfh', label: 'WFH days' },
  { value: 'leave', label: 'Leave' },
  { value: 'holiday', label: 'Public holidays' },
];

export type Answers = Partial<Record<Question['id'], string>>;

/** Puts a question to the user. It returns their answer, or undefined while there is none. */
export type Ask = <Value extends string>(question: Question<Value>) => Value | undefined;

/** A file is read again after each answer, and this collects what that reading asked. */
export function collectQuestions(answers: Answers): { ask: Ask; asked: Map<string, Question> } {
  const asked = new Map<string, Question>();
  return {
    asked,
    ask(question) {
      if (!asked.has(question.id)) asked.set(question.id, question);
      return question.options.find(({ value }) => value === answers[question.id])?.value;
    },
  };
}
