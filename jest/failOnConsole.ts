import { format } from 'node:util';

const unexpectedMessages: string[] = [];

// Messages are collected, not thrown, so that a catch block in the tested code cannot hide one.
for (const method of ['warn', 'error'] as const) {
  console[method] = (...values: unknown[]) => {
    unexpectedMessages.push(`console.${method}: ${format(...values)}`);
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
