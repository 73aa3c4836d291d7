import type { Call, CallAnswer, CallArguments } from '@lorrybook/domain/api/call';
import { problemSchema } from '@lorrybook/domain/api/problem';
import type { Member } from '@lorrybook/domain/company/members';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import { admit } from '../auth/access';
import type { Caller } from '../auth/sessions';
import { asMember, type MemberWork } from '../db/work';
import { writeOnce } from '../db/write-once';
import type { Lane } from '../heavy-work';
import type { Services } from '../services';
import type { CallCounter } from './call-limit';

type CallerFor<C extends Call> = C['access'] extends 'public'
  ? null
  : C['access'] extends 'user'
    ? Caller
    : Caller & { member: Member };

interface Exchange<C extends Call> {
  caller: CallerFor<C>;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteOptions extends RouteShorthandOptions {
  /** Left out of `CALLS_PER_MINUTE`. */
  uncounted?: boolean;
  /** The handler waits for its company's turn in this lane. */
  heavy?: Lane;
}

/** A list that asks for more rows than this is heavy work. */
const LIGHT_ROWS = 200;

type MemberCall = Call & { access: 'member' | 'staff' | 'admin' };
type Handler<C extends Call, T> = (
  work: MemberWork,
  input: CallArguments<C>
) => Promise<T>;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Serves the calls that `domain` declares. Each one's access is checked before its body is read. */
export class Router {
  constructor(
    /** This capability's own scope, for the plugins and hooks that only it needs. */
    readonly app: FastifyInstance,
    readonly services: Services,
    private readonly countCall: CallCounter
  ) {}

  /** For routes whose parsers must not reach the capability's others. */
  async apart(addRoutes: (router: Router) => void): Promise<void> {
    await this.app.register(async (scope) =>
      addRoutes(new Router(scope, this.services, this.countCall))
    );
  }

  /** For a handler that opens its own transactions, or needs the request itself. */
  direct<C extends Call>(
    call: C,
    handle: (input: CallArguments<C>, exchange: Exchange<C>) => Promise<CallAnswer<C>>,
    { schema, uncounted, heavy, ...options }: RouteOptions = {}
  ): void {
    const status = call.status ?? 200;
    this.app.route({
      ...options,
      method: call.method,
      url: call.path,
      schema: {
        summary: call.summary,
        tags: [call.path.split(/[/.]/)[1] ?? ''],
        security: call.access === 'public' ? [] : [{ bearer: [] }],
        ...{ 'x-access': call.access },
        ...(call.params && { params: call.params }),
        ...(call.query && { querystring: call.query }),
        ...(call.body && { body: call.body }),
        response: { ...(call.answer && { [status]: call.answer }), '4xx': problemSchema },
        ...schema,
      },
      onRequest: async (request, reply) => {
        const { authorization } = request.headers;
        request.caller = await admit(this.services, call, authorization);
        if (request.caller && !uncounted)
          await this.countCall(request.caller.user.id, reply);
      },
      handler: (request, reply) => {
        const { params, query, body, caller } = request;
        reply.status(status);
        const answer = (): Promise<CallAnswer<C>> =>
          handle({ params, query, body } as CallArguments<C>, {
            caller: caller as CallerFor<C>,
            request,
            reply,
          });
        const { limit = 0 } = (call.query ? query : {}) as { limit?: number };
        const lane = heavy ?? (limit > LIGHT_ROWS ? 'rows' : undefined);
        return lane && caller?.member
          ? this.services.heavy.run(lane, caller.member.companyId, answer)
          : answer();
      },
    });
  }

  /** Runs the handler in one transaction, inside the member's company. */
  scoped<C extends MemberCall>(
    call: C,
    handle: Handler<C, CallAnswer<C>>,
    options?: RouteOptions
  ): void {
    this.direct(
      call,
      (input, { caller }) =>
        asMember(this.services, caller?.member as Member, (work) => handle(work, input)),
      options
    );
  }

  /** A scoped write whose body carries a client id. A retry only reads. */
  once<C extends MemberCall & { body: { _output: { id: string } } }>(
    call: C,
    { write, read }: { write: Handler<C, unknown>; read: Handler<C, CallAnswer<C>> },
    options?: RouteOptions
  ): void {
    this.scoped(
      call,
      (work, input) => {
        const { params, body } = input as unknown as {
          params: unknown;
          body: { id: string };
        };
        return writeOnce(
          work,
          { id: body.id, kind: call.path, content: [params, body] },
          () => write(work, input),
          () => read(work, input)
        );
      },
      options
    );
  }
}
