import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { deleteUnusedAttachments } from '../../src/state/attachments/deleteUnusedAttachments';
import { deletePet } from '../../src/state/pets/deletePet';
import { validateData } from '../../src/storage/validation/validateData';
import { launchContext } from '../createTestContext';
import { RECORD_COMMAND_CASES } from './recordCommandCases';
import { captureState, listFaults, runWithFault } from './runWithFault';
import { STORE_COMMAND_CASES } from './storeCommandCases';

const COMMAND_CASES = { ...RECORD_COMMAND_CASES, ...STORE_COMMAND_CASES };
const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function relaunchApp({ services }) {
  const context = launchContext(services);
  deleteUnusedAttachments(context);
  return context;
}

/** Runs the command once without a fault and once with each, and records the states that follow. */
async function runAllFaults(commandCase) {
  const reference = await runWithFault(commandCase, undefined);
  const faults = listFaults(reference.injector.writeKinds);
  const runs = [];
  for (const fault of faults) {
    const { context, injector, result } = await runWithFault(commandCase, fault);
    const memoryState = captureState(context);
    const stateDuringFault =
      fault.kind === 'fullDisk' ? captureState(relaunchApp(context)) : undefined;
    injector.setFault(undefined);
    const storedState = captureState(relaunchApp(context));
    const fileNames = context.services.fileStore.listFileNames('attachments');
    const hasSnapshot = context.services.fileStore.listFileNames('snapshots').length > 0;
    runs.push({
      fault,
      result,
      memoryState,
      stateDuringFault,
      storedState,
      fileNames,
      hasSnapshot,
    });
  }
  const { previousState, result } = reference;
  return { previousState, nextState: captureState(reference.context), result, runs };
}

describe.each(Object.entries(COMMAND_CASES))('%s', (_title, commandCase) => {
  let report;
  beforeAll(async () => {
    report = await runAllFaults(commandCase);
  });

  it('succeeds without a fault and stores data that a restore accepts', () => {
    const { meta, collections } = report.nextState;

    expect(report.result ?? { ok: true }).toMatchObject({ ok: true });
    expect(report.runs).not.toHaveLength(0);
    expect(validateData({ meta, collections })).toEqual({ meta, collections });
  });

  it('leaves the complete old or the complete new state, with its files, after any fault', () => {
    for (const { fault, storedState } of report.runs) {
      const allowedRuns = [report.previousState, report.nextState].map((state) => ({
        fault,
        state,
      }));
      expect(allowedRuns).toContainEqual({ fault, state: storedState });
    }
  });

  it('shows what is stored after any fault that the app survives', () => {
    for (const { fault, memoryState, stateDuringFault, storedState } of report.runs) {
      if (fault.kind === 'kill') continue;
      const states = [memoryState, stateDuringFault ?? memoryState];
      expect({ fault, states }).toEqual({ fault, states: [storedState, storedState] });
    }
  });

  it('reports success exactly when the new state is stored', () => {
    for (const { fault, result, storedState } of report.runs) {
      if (fault.kind === 'kill' || result === undefined) continue;
      const state = result.ok ? report.nextState : report.previousState;
      expect({ fault, state: storedState }).toEqual({ fault, state });
    }
  });

  it('leaves no unused attachment file after a relaunch', () => {
    for (const { fault, storedState, fileNames, hasSnapshot } of report.runs) {
      if (storedState.loadStatus !== 'ready' || hasSnapshot) continue;
      const uris = storedState.attachments.map(({ uri }) => uri);
      expect({ fault, uris: fileNames.sort() }).toEqual({ fault, uris: uris.sort() });
    }
  });
});

it('recovers the old state when the rollback at launch is itself interrupted at each write', async () => {
  const commandCase = (context) => () => deletePet(context, 'pet-1');
  const { writeKinds } = (await runWithFault(commandCase, undefined)).injector;
  const commitIndex = writeKinds.indexOf('keyRemoval');

  for (let writeIndex = 0; writeIndex <= commitIndex; writeIndex += 1) {
    const { context, injector, previousState } = await runWithFault(commandCase, {
      kind: 'kill',
      writeIndex: commitIndex,
    });
    injector.setFault({ kind: 'kill', writeIndex });
    relaunchApp(context);
    injector.setFault(undefined);

    expect(captureState(relaunchApp(context))).toEqual(previousState);
  }
});

it('has a case for every module that runs a transaction', () => {
  const stateDirectory = path.join(PROJECT_DIRECTORY, 'src/state');
  const commandNames = Object.keys(COMMAND_CASES).map((title) => title.split(' ')[0]);

  const uncoveredPaths = readdirSync(stateDirectory, { recursive: true }).filter((filePath) => {
    if (!/(?<!\.test|deleteRecord)\.ts$/.test(filePath)) return false;
    const source = readFileSync(path.join(stateDirectory, filePath), 'utf8');
    const isCommand = /import \{ (runTransaction|deleteRecord) \}/.test(source);
    return isCommand && !commandNames.some((name) => source.includes(`function ${name}(`));
  });

  expect(uncoveredPaths).toEqual([]);
});

it('has as many fault points as docs/data-format.md states', async () => {
  let faultCount = 0;
  for (const commandCase of Object.values(COMMAND_CASES)) {
    faultCount += listFaults(
      (await runWithFault(commandCase, undefined)).injector.writeKinds,
    ).length;
  }

  const text = readFileSync(path.join(PROJECT_DIRECTORY, 'docs/data-format.md'), 'utf8');
  expect(/([\d,]+)\s+fault\s+points/.exec(text)?.[1]).toBe(faultCount.toLocaleString('en-US'));
});
