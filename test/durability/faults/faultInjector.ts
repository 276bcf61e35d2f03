import { EventEmitter, once } from 'node:events';
import pLimit from 'p-limit';

import { AppError } from '../../../src/domain/errors/AppError';
import type { ServicePlatform } from '../../../src/platform/ServicePlatform';
import { PARTIAL_EFFECTS } from './partialEffects';

/** One call to the platform. `id` is its name and occurrence, such as "files.copyFile #2". */
export interface Step {
  name: string;
  id: string;
}

const WRITE_STEP_PATTERN =
  /^(INSERT|UPDATE|DELETE|COMMIT)|\.(createDirectory|(copy|move)File|(write|append)Bytes|\w+Zip|resizeToJpeg)$/;

const isWriteStep = (name: string) => WRITE_STEP_PATTERN.test(name);

/** Each kind of fault, with the steps that it applies to. */
export const FAULT_KINDS = {
  /** The step rejects and has no effect. Later steps succeed. */
  ioError: () => true,
  /** The step is cut off halfway and rejects, and so does every later write. */
  diskFull: isWriteStep,
  /** The process dies halfway through the step. */
  deathDuringStep: (name: string) => name in PARTIAL_EFFECTS,
  /** The step takes effect, and the process dies before it sees the result. */
  deathAfterStep: () => true,
};

export interface Fault {
  kind: keyof typeof FAULT_KINDS;
  stepId: string;
}

/** For example "COMMIT" or "INSERT photos". */
function getStatementName(sql: string): string {
  const [keyword] = sql.trim().toUpperCase().split(/\s/);
  const table = /\b(?:from|into|update) "(\w+)"/.exec(sql)?.[1];
  return table ? `${keyword} ${table}` : keyword;
}

/** Wraps `platform` for one process. After `start`, it records each step and injects `fault`. */
export function createFaultInjector(platform: ServicePlatform, fault?: Fault) {
  // Steps run one at a time, so a step that never settles stops the whole process.
  const stepQueue = pLimit(1);
  const steps: Step[] = [];
  const completedStepIds: string[] = [];
  const connections = [];
  const events = new EventEmitter();
  let isStarted = false;
  let isDiskFull = false;

  function killProcess() {
    events.emit('death');
    return new Promise(() => {});
  }

  function recordStep(name: string): string {
    const id = `${name} #${steps.filter((step) => step.name === name).length + 1}`;
    steps.push({ name, id });
    return id;
  }

  async function runStep(name: string, method, args) {
    const stepId = recordStep(name);
    const kind = stepId === fault?.stepId ? fault.kind : null;
    if (kind === 'ioError') {
      throw new Error(`Injected EIO at ${stepId}`);
    }
    if (kind === 'diskFull' || kind === 'deathDuringStep') {
      await PARTIAL_EFFECTS[name]?.(method, args);
    }
    if (kind === 'deathDuringStep') {
      return killProcess();
    }
    isDiskFull ||= kind === 'diskFull';
    if (isDiskFull && isWriteStep(name)) {
      throw new AppError('storageFull', `Injected ENOSPC at ${stepId}`);
    }
    const result = await method(...args);
    completedStepIds.push(stepId);
    events.emit(stepId);
    return kind === 'deathAfterStep' ? killProcess() : result;
  }

  function wrapMethod(method, getName: (...args) => string) {
    return (...args) =>
      isStarted ? stepQueue(runStep, getName(...args), method, args) : method(...args);
  }

  function wrapAdapter(adapterName: string, methodNames = Object.keys(platform[adapterName])) {
    const adapter = platform[adapterName];
    const wrappedEntries = methodNames
      .filter((name) => typeof adapter[name] === 'function')
      .map((name) => [name, wrapMethod(adapter[name], () => `${adapterName}.${name}`)]);
    return { ...adapter, ...Object.fromEntries(wrappedEntries) };
  }

  async function openDatabase() {
    const connection = await platform.openDatabase();
    connections.push(connection);
    return {
      ...connection,
      query: wrapMethod(connection.query, getStatementName),
      execute: wrapMethod(connection.execute, getStatementName),
    };
  }

  return {
    platform: {
      ...platform,
      openDatabase: wrapMethod(openDatabase, () => 'openDatabase'),
      getInstallationId: wrapMethod(platform.getInstallationId, () => 'getInstallationId'),
      files: wrapAdapter('files'),
      archiver: wrapAdapter('archiver'),
      imageResizer: wrapAdapter('imageResizer'),
      fontLoader: wrapAdapter('fontLoader'),
      billing: wrapAdapter('billing', ['buy', 'restore', 'finishTransaction']),
    },
    steps,
    completedStepIds,
    /** Resolves when an injected death has stopped the process. */
    death: once(events, 'death'),
    waitForStep: (stepId: string) => once(events, stepId),
    start() {
      isStarted = true;
    },
    /** Drops any open transaction, as the end of a process does. */
    closeConnections: () => Promise.all(connections.map((connection) => connection.close())),
  };
}
