import type { Problem } from '@/types/api';

export function buildProblem(status: number, code: Problem['code'], extensions = {}): Problem {
  return { title: code, status, code, detail: code, ...extensions };
}
