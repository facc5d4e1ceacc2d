import type { Page } from '@playwright/test';

import { fillField } from './previewTest';

export const FIRST_PLAN_FIELDS = {
  'Your age': '52',
  'Retire at': '65',
  'Traditional 401(k) and IRA': '410,000',
  'Saving each year': '18000',
  'Monthly spending': '$5,400',
  'Your benefit at full retirement age': '2600',
};

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
}
