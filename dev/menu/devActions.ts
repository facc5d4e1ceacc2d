import type { Services } from '@/services/services';

import { loadSampleHousehold } from '../sampleData/loadSampleHousehold';
import { APP_LOCK_ACTIONS } from './appLockActions';
import { BILLING_ACTIONS } from './billingActions';
import { CLOUD_ACTIONS } from './cloudActions';
import { NETWORK_ACTIONS } from './networkActions';
import { QUOTE_ACTIONS } from './quoteActions';
import { TRIAL_ACTIONS } from './trialActions';

export interface DevAction {
  label: string;
  runAction(services: Services): unknown;
}

export const DEV_ACTIONS_BY_SECTION: Record<string, DevAction[]> = {
  Data: [{ label: 'Load sample household', runAction: loadSampleHousehold }],
  Network: NETWORK_ACTIONS,
  Cloud: CLOUD_ACTIONS,
  Quotes: QUOTE_ACTIONS,
  Trial: TRIAL_ACTIONS,
  Store: BILLING_ACTIONS,
  'App lock': APP_LOCK_ACTIONS,
};
