import {
  onDocumentCreated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { type HttpsFunction, onCall } from 'firebase-functions/https';
import {
  type ScheduleFunction,
  onSchedule,
} from 'firebase-functions/scheduler';

import { jobs } from '@/domain/jobs';
import { executeCommand } from '@/domain/server/executeCommand';
import type { ScheduledJob, Trigger } from '@/domain/server/trigger';
import type { ServerServices } from '@/domain/services/serverServices';
import { triggers } from '@/domain/triggers';

const JOB_RETRY_COUNT = 2;
const JOB_TIMEOUT_S = 300;

type CommandRequest = { name?: unknown; input?: unknown } | null;

type TriggerFunction = ReturnType<
  | typeof onDocumentCreated<`${string}/{id}`>
  | typeof onDocumentWritten<`${string}/{id}`>
>;

/** Firebase names a function in a group after both keys: `triggers-syncUserClaims`. */
export interface CloudFunctions {
  executeCommand: HttpsFunction;
  triggers: Record<string, TriggerFunction>;
  jobs: Record<string, ScheduleFunction>;
}

function mapValues<T, U>(
  record: Record<string, T>,
  mapValue: (value: T) => U
): Record<string, U> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value)])
  );
}

/**
 * Defines the callable, every trigger and every scheduled job. `createServices`
 * runs at the first invocation, because a deploy loads the code without secrets.
 */
export function createFunctions(
  createServices: () => ServerServices
): CloudFunctions {
  let services: ServerServices | undefined;

  function getServices(): ServerServices {
    services ??= createServices();
    return services;
  }

  function defineTrigger({
    collection,
    event,
    handler,
  }: Trigger): TriggerFunction {
    const options = { document: `${collection}/{id}`, retry: true } as const;

    function handleEvent({
      params,
    }: {
      params: { id: string };
    }): Promise<void> {
      return handler(getServices(), params.id);
    }

    return event === 'created'
      ? onDocumentCreated(options, handleEvent)
      : onDocumentWritten(options, handleEvent);
  }

  function defineJob({
    intervalMinutes,
    handler,
  }: ScheduledJob): ScheduleFunction {
    return onSchedule(
      {
        schedule: `every ${intervalMinutes} minutes`,
        retryCount: JOB_RETRY_COUNT,
        timeoutSeconds: JOB_TIMEOUT_S,
      },
      () => handler(getServices())
    );
  }

  return {
    executeCommand: onCall<CommandRequest>(({ auth, data }) =>
      executeCommand(
        getServices(),
        auth?.token ?? null,
        data?.name,
        data?.input
      )
    ),
    triggers: mapValues(triggers, defineTrigger),
    jobs: mapValues(jobs, defineJob),
  };
}
