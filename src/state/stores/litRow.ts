/** The row of results whose line is lit on a pattern. It lasts as long as those answers. */
import { create } from 'zustand';
import { AnswerTexts } from '../forms/present/answers';

const useLit = create<{ answers?: AnswerTexts; row?: string }>(() => ({}));

export const useLitRow = (answers: AnswerTexts): string | undefined =>
  useLit(lit => (lit.answers === answers ? lit.row : undefined));

export const lightRow = (answers: AnswerTexts, row: string): void =>
  useLit.setState({ answers, row });
