import { createFakeQuoteSource } from './fakes/fakeQuoteSource';

/** The dev app's quote source. The dev menu sets its state. */
export const devQuoteSource = createFakeQuoteSource();
