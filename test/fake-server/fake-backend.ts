import { randomUUID } from 'node:crypto';
import {
  ApiError,
  MAX_BODY_BYTES,
  RECORD_WRITE_METHODS,
  RECORD_WRITE_SCHEMAS,
  STATUS_BY_ERROR_CODE,
  accountUpdateSchema,
  assertSubmittedInWindow,
  contentQuerySchema,
  deleteQuerySchema,
  lessonParamsSchema,
  loginRequestSchema,
  parseRequest,
  pullQuerySchema,
  signupRequestSchema,
} from '@blinkbench/contracts/api';
import type { ContentByLocale } from '@blinkbench/contracts/content';
import {
  RECORD_KINDS,
  computeChecksum,
  getRecordId,
  isTombstone,
  type RecordKind,
  type User,
  type VersionedRecord,
} from '@blinkbench/contracts/records';
import { omitTombstoneVector, resolveWrite } from '../../server/src/services/write-resolution';

/** Small, so that most tests cross a page boundary. */
const PAGE_SIZE = 5;
const EMPTY_CONTENT_SET = { courses: [], lessons: [], challenges: [] };

interface Account {
  user: User;
  password: string;
  changeSequence: number;
  /** The latest version of each record, in the order written. */
  changes: { kind: RecordKind; sequence: number; record: VersionedRecord }[];
}

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  token: string;
  body: unknown;
}

/** The API's routes over data in memory. */
export class FakeBackend {
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();

  constructor(private readonly content: ContentByLocale = { en: EMPTY_CONTENT_SET, es: EMPTY_CONTENT_SET }) {}

  revokeSessions(isRevoked: (account: Account, token: string) => boolean = () => true) {
    for (const [token, account] of this.accountsByToken) {
      if (isRevoked(account, token)) this.accountsByToken.delete(token);
    }
  }

  /** Returns the function that restores the user's records to their present state. */
  backUpRecords(userId: string) {
    const account = [...this.accountsByEmail.values()].find(({ user }) => user.id === userId);
    const { changes, changeSequence } = account;
    return () => void Object.assign(account, { changes, changeSequence });
  }

  computeReply(request: FakeRequest, bodyByteCount = 0): { status: number; body?: unknown } {
    try {
      if (bodyByteCount > MAX_BODY_BYTES) throw new ApiError('body-too-large', 'body: Too large', { field: 'body' });
      const body = this.routeRequest(request);
      if (body === undefined) return { status: 204 };
      return { status: request.path === '/auth/signup' ? 201 : 200, body };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { status: STATUS_BY_ERROR_CODE[error.code], body: error.toReply() };
    }
  }

  private routeRequest(request: FakeRequest): unknown {
    const { method, path, query, token, body } = request;
    const route = `${method} ${path.replace(/^\/lessons\/.+/, '/lessons/:id')}`;
    if (route === 'GET /health') return { status: 'ok' };
    if (route === 'POST /auth/signup') return this.signUp(body);
    if (route === 'POST /auth/login') return this.logIn(body);

    const account = this.accountsByToken.get(token);
    if (!account) throw new ApiError('unauthorized', 'Unknown token');
    for (const kind of RECORD_KINDS) {
      if (route === `GET /${kind}`) return this.pullRecords(account, kind, query);
      if (route === `${RECORD_WRITE_METHODS[kind]} /${kind}`) {
        return this.writeRecord(account, kind, parseRequest<VersionedRecord>(RECORD_WRITE_SCHEMAS[kind], body));
      }
    }
    switch (route) {
      case 'DELETE /circuits':
        return this.writeRecord(account, 'circuits', { ...parseRequest(deleteQuerySchema, query), deleted: true });
      case 'POST /auth/logout':
        return this.revokeSessions((_owner, candidate) => candidate === token);
      case 'GET /account':
        return account.user;
      case 'PATCH /account':
        return this.updateAccount(account, request);
      case 'DELETE /account':
        this.accountsByEmail.delete(account.user.email);
        return this.revokeSessions((owner) => owner === account);
      case 'GET /courses':
        return this.getContent(query).courses.filter((course) => course.published);
      case 'GET /lessons/:id':
        return this.getLesson(request);
      case 'GET /challenges':
        return this.getContent(query).challenges;
      default:
        throw new ApiError('not-found', `No route matches ${route}`);
    }
  }

  private createSession(account: Account) {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return { token, user: account.user };
  }

  private signUp(body: unknown) {
    const { password, ...profile } = parseRequest(signupRequestSchema, body);
    if (this.accountsByEmail.has(profile.email)) throw new ApiError('email-taken', 'email: Taken', { field: 'email' });
    const user = { ...profile, id: randomUUID(), createdAt: new Date().toISOString() };
    const account = { user, password, changeSequence: 0, changes: [] };
    this.accountsByEmail.set(user.email, account);
    return this.createSession(account);
  }

  private logIn(body: unknown) {
    const { email, password } = parseRequest(loginRequestSchema, body);
    const account = this.accountsByEmail.get(email);
    if (account?.password !== password) throw new ApiError('invalid-credentials', 'Incorrect email or password');
    return this.createSession(account);
  }

  private updateAccount(account: Account, { body, token }: FakeRequest) {
    const { currentPassword, newPassword, ...profile } = parseRequest(accountUpdateSchema, body);
    if (newPassword) {
      if (currentPassword !== account.password) {
        throw new ApiError('wrong-password', 'currentPassword: Incorrect', { field: 'currentPassword' });
      }
      account.password = newPassword;
      this.revokeSessions((owner, candidate) => owner === account && candidate !== token);
    }
    return Object.assign(account.user, profile);
  }

  private pullRecords(account: Account, kind: RecordKind, query: unknown) {
    const { cursor, include } = parseRequest(pullQuerySchema, query);
    const allChanges = account.changes.filter((change) => change.kind === kind);
    const changes = allChanges.filter((change) => change.sequence > Number(cursor));
    const hasMore = changes.length > PAGE_SIZE;
    const records = changes.slice(0, PAGE_SIZE).map((change) => change.record);
    const liveRecords = allChanges.map((change) => change.record).filter((record) => !isTombstone(record));
    return {
      records: include ? records : records.map(omitTombstoneVector),
      cursor: String(hasMore ? changes[PAGE_SIZE - 1].sequence : account.changeSequence),
      hasMore,
      checksum: include && !hasMore ? computeChecksum(liveRecords) : undefined,
    };
  }

  private writeRecord(account: Account, kind: RecordKind, write: VersionedRecord) {
    const resolution = resolveWrite(kind, this.findChange(account, kind, write)?.record, write, account.user.locale);
    if (resolution) {
      const { record, conflictCopy } = resolution;
      if (conflictCopy && !this.findChange(account, kind, conflictCopy)) this.storeRecord(account, kind, conflictCopy);
      this.storeRecord(account, kind, record);
    }
    const resolvedRecord = this.findChange(account, kind, write).record;
    return write.versionVector ? resolvedRecord : omitTombstoneVector(resolvedRecord);
  }

  private findChange(account: Account, kind: RecordKind, record: VersionedRecord) {
    return account.changes.find((change) => change.kind === kind && getRecordId(change.record) === getRecordId(record));
  }

  private storeRecord(account: Account, kind: RecordKind, write: VersionedRecord) {
    if ('challengeId' in write) {
      const challenge = this.content.en.challenges.find(({ id }) => id === write.challengeId);
      if (challenge) assertSubmittedInWindow(write, challenge);
    }
    const { id } = account.user;
    const isOwned = kind === 'circuits' || kind === 'layouts';
    const ownerFields = isOwned ? { ownerId: id, userId: undefined, deleted: false } : { userId: id };
    const record = isTombstone(write) ? write : { ...write, ...ownerFields };
    const stored = this.findChange(account, kind, write);
    const otherChanges = account.changes.filter((change) => change !== stored);
    account.changes = [...otherChanges, { kind, sequence: ++account.changeSequence, record }];
  }

  private getContent(query: unknown) {
    return this.content[parseRequest(contentQuerySchema, query).locale];
  }

  private getLesson({ path, query }: FakeRequest) {
    const { id } = parseRequest(lessonParamsSchema, { id: path.split('/')[2] });
    const { courses, lessons } = this.getContent(query);
    const lesson = lessons.find((candidate) => candidate.id === id);
    if (courses.some((course) => course.id === lesson?.courseId && course.published)) return lesson;
    throw new ApiError('not-found', `id: No published lesson has the id ${id}`, { field: 'id' });
  }
}
