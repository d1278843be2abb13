import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Each test file leaves its copy of React Native behind, and V8 lets that garbage grow to 2 GB.
// Freeing so much at exit takes longer than the 500 ms that Jest allows a worker.
setFlagsFromString('--expose-gc');
const collectGarbage: () => void = runInNewContext('gc');

afterAll(() => collectGarbage());
