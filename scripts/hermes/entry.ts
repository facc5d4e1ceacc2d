import './installPolyfills';

import { runSampleCalls } from './runSampleCalls';

declare function print(text: string): void;

runSampleCalls().then(print, (error: Error) => print(JSON.stringify({ error: error.stack })));
