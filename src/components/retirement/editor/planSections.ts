import { AGES_SECTION } from './AgesSection';
import { ASSUMPTIONS_SECTION } from './AssumptionsSection';
import { CARE_SECTION } from './CareSection';
import { CASH_FLOWS_SECTION } from './CashFlowsSection';
import { CONTRIBUTIONS_SECTION } from './ContributionsSection';
import { CONVERSIONS_SECTION } from './ConversionsSection';
import { FLOOR_SECTION } from './FloorSection';
import { HEALTH_SECTION } from './HealthSection';
import { HOUSEHOLD_SECTION } from './HouseholdSection';
import { PENSIONS_SECTION } from './PensionsSection';
import type { PlanSection } from './planSection';
import { RISK_MIX_SECTION } from './RiskMixSection';
import { SAVINGS_SECTION } from './SavingsSection';
import { SOCIAL_SECURITY_SECTION } from './SocialSecuritySection';
import { SPENDING_SECTION } from './SpendingSection';
import { SURVIVOR_SECTION } from './SurvivorSection';
import { TAXES_SECTION } from './TaxesSection';

/** The editor's cards, each with its sections. */
export const SECTION_GROUPS: PlanSection[][] = [
  [AGES_SECTION, HOUSEHOLD_SECTION, SAVINGS_SECTION, CONTRIBUTIONS_SECTION],
  [RISK_MIX_SECTION],
  [SPENDING_SECTION, FLOOR_SECTION, SOCIAL_SECURITY_SECTION, PENSIONS_SECTION, CASH_FLOWS_SECTION],
  [HEALTH_SECTION, CARE_SECTION, SURVIVOR_SECTION],
  [CONVERSIONS_SECTION, TAXES_SECTION, ASSUMPTIONS_SECTION],
];
