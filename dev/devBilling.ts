import { createFakeBilling } from './fakes/fakeBilling';

/** The dev app's store. The dev menu sets its state. */
export const devBilling = createFakeBilling();
