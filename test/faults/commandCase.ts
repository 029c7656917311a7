import type { TestContext } from '../createTestContext';

type RunCommand = () => unknown;

/**
 * Takes a Pro context with a record of every kind, makes any further arrangements without faults,
 * and returns the call under test.
 */
export type CommandCase = (context: TestContext) => RunCommand | Promise<RunCommand>;

/** By title. A title starts with the name of its command. */
export type CommandCases = Record<string, CommandCase>;
