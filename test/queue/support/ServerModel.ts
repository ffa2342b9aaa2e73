import type { Problem } from '@/types/api';
import { buildProblem } from './buildProblem';
import { RecordModel } from './RecordModel';

export interface ModelRequest {
  method: string;
  path: string;
  token?: string;
  idempotencyKey?: string;
  /** The send time minus the `action-age-ms` header. It identifies the user's action across keys. */
  actionTime: number;
  body?;
}

export interface ModelResponse {
  status: number;
  body: unknown;
}

export interface WriteLogEntry extends ModelRequest {
  recordId: string;
  userId: string;
  /** The record's version after the write. */
  version: number | undefined;
  problem?: Problem;
}

export function buildProblemResponse(problem: Problem): ModelResponse {
  return { status: problem.status, body: problem };
}

function buildProfile(userId: string) {
  return {
    user: { id: userId, name: userId, email: `${userId}@example.com` },
    tenant: { id: 'tenant', limits: { noteLength: 10_000 } },
  };
}

/** The server's rules for sessions and idempotency keys, in memory. */
export class ServerModel extends RecordModel {
  /** Every write that was executed and not replayed, whether it was applied or rejected. */
  readonly writeLog: WriteLogEntry[] = [];
  readonly userIdsByToken = new Map<string, string>();
  /** The next executed writes are rejected with these problems, one each. */
  readonly forcedRejections: Problem[] = [];
  private readonly outcomes = new Map<string, () => ModelResponse>();
  private sessionCount = 0;

  get appliedWrites() {
    return this.writeLog.filter((write) => !write.problem);
  }

  createSession(userId: string) {
    const token = `token-${++this.sessionCount}`;
    this.userIdsByToken.set(token, userId);
    return { token, expiresInSeconds: 12 * 60 * 60, ...buildProfile(userId) };
  }

  handleRequest(request: ModelRequest): ModelResponse {
    const { path, token, idempotencyKey, body } = request;
    if (path === '/health') return { status: 200, body: { service: 'demarc' } };
    if (path === '/auth/login') return { status: 200, body: this.createSession(body.email.split('@')[0]) };

    const userId = this.userIdsByToken.get(token);
    if (!userId) return buildProblemResponse(buildProblem(401, 'unauthenticated'));
    if (idempotencyKey) {
      const outcomeKey = `${userId}/${idempotencyKey}`;
      if (!this.outcomes.has(outcomeKey)) this.outcomes.set(outcomeKey, this.executeWrite(userId, request));
      return this.outcomes.get(outcomeKey)();
    }

    const [, resource, id, action] = path.split('/');
    if (resource === 'idempotency-keys') return this.readOutcome(`${userId}/${id}`, action === 'cancel');
    if (resource === 'tasks') return { status: 200, body: this.tasks.get(id) };
    if (path === '/auth/logout') return { status: 200, body: this.userIdsByToken.delete(token) };
    if (path === '/sync/stock') return { status: 200, body: { items: [], cursor: '0', hasMore: false } };
    const tasks = [...this.tasks.values()].filter((task) => task.assigneeId === userId);
    const subscribers = [...this.subscribers.values()];
    const tickets = [...this.tickets.values()];
    return { status: 200, body: { ...buildProfile(userId), tasks, subscribers, tickets } };
  }

  private readOutcome(outcomeKey: string, cancelsUnknownKey: boolean): ModelResponse {
    if (cancelsUnknownKey && !this.outcomes.has(outcomeKey))
      this.outcomes.set(outcomeKey, () => buildProblemResponse(buildProblem(409, 'request_cancelled')));
    if (!this.outcomes.has(outcomeKey)) return buildProblemResponse(buildProblem(404, 'not_found'));

    const { status, body } = this.outcomes.get(outcomeKey)();
    return { status: 200, body: { status, [status < 400 ? 'record' : 'problem']: body } };
  }

  /** Returns the outcome as a function, because a replay holds the current record. */
  private executeWrite(userId: string, request: ModelRequest): () => ModelResponse {
    const write = this.parseWrite(request.path, request.body ?? {}, userId);
    const problem = this.forcedRejections.shift() ?? write.problem;
    if (!problem) write.applyWrite();

    const { recordId } = write;
    this.writeLog.push({
      ...request,
      recordId,
      userId,
      problem,
      version: this.findRecord(recordId)?.version,
    });
    if (problem) return () => buildProblemResponse(problem);
    return () => ({ status: 200, body: write.createdItem ?? this.findRecord(recordId) });
  }
}
