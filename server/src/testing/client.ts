import type { Call, CallAnswer, CallInput } from '@lorrybook/domain/api/call';
import type { Page } from '@lorrybook/domain/api/paging';
import type { Problem } from '@lorrybook/domain/api/problem';
import { callUrl } from '@lorrybook/domain/api/url';
import { authCalls, type Tokens } from '@lorrybook/domain/auth/calls';

/** A `FormData` body goes as multipart. */
type Input<C extends Call> = Omit<CallInput<C>, 'body'> &
  (CallInput<C> extends { body: infer Body } ? { body: Body | FormData } : unknown);

export class FailedCall extends Error {
  constructor(
    call: Call,
    readonly problem: Problem
  ) {
    super(`${call.method} ${call.path}: ${problem.status} ${JSON.stringify(problem)}`);
  }
}

type ItemOf<C extends Call> = CallAnswer<C> extends Page<infer Item> ? Item : never;

/** Calls a running server over HTTP, as an outside program would. */
export class Client {
  /** Calls that meet a 401 together share one refresh, as in the app. */
  private refreshing: Promise<void> | undefined;

  constructor(
    readonly url: string,
    public tokens?: Tokens
  ) {}

  /** The response as it came, whatever its status. */
  fetch<C extends Call>(call: C, input: Input<C>): Promise<Response> {
    const { body } = input as { body?: unknown };
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.url + callUrl(call, input as object), {
      method: call.method,
      headers: {
        ...(this.tokens && { authorization: `Bearer ${this.tokens.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  private async refresh(body: Tokens): Promise<void> {
    const response = await this.fetch(authCalls.refresh, { body });
    if (response.ok) this.tokens = (await response.json()) as Tokens;
  }

  private async fetchSignedIn<C extends Call>(
    call: C,
    input: Input<C>
  ): Promise<Response> {
    const { tokens } = this;
    const response = await this.fetch(call, input);
    if (response.status !== 401 || !tokens) return response;
    if (this.tokens === tokens) {
      this.refreshing ??= this.refresh(tokens).finally(() => {
        this.refreshing = undefined;
      });
      await this.refreshing;
    }
    return this.fetch(call, input);
  }

  /** The answer of a call that must succeed. One with no `answer` schema gives its bytes. */
  async send<C extends Call>(call: C, input: Input<C>): Promise<CallAnswer<C>> {
    const response = await this.fetchSignedIn(call, input);
    if (!response.ok) throw new FailedCall(call, (await response.json()) as Problem);
    const answer = call.answer
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return answer as CallAnswer<C>;
  }

  /** Every page of a list. */
  async listAll<C extends Call>(
    call: C,
    query: object = {},
    params?: object
  ): Promise<ItemOf<C>[]> {
    const items: ItemOf<C>[] = [];
    let cursor: string | null = null;
    do {
      const input = {
        params,
        query: { ...query, cursor, limit: 1000 },
      } as unknown as Input<C>;
      const page = (await this.send(call, input)) as Page<ItemOf<C>>;
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  /** The problem of a call that must fail. */
  async refusal<C extends Call>(call: C, input: Input<C>): Promise<Problem> {
    const response = await this.fetchSignedIn(call, input);
    if (response.ok) throw new Error(`${call.method} ${call.path} was not refused`);
    return (await response.json()) as Problem;
  }
}
