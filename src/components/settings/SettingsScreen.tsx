import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useSettingsStore } from '@/stores/settingsStore';

import { AppLockCell } from '../app-lock/AppLockCell';
import { EraseCell } from '../archive/EraseCell';
import { ExportCell } from '../archive/ExportCell';
import { RestoreCell } from '../archive/RestoreCell';
import { SubscriptionCell } from '../subscription/SubscriptionCell';
import { ContactSupportCell } from '../support/ContactSupportCell';
import { SyncStatusCell } from '../sync/SyncStatusCell';
import { CellGroup } from '../ui/CellGroup';
import { ListSection } from '../ui/ListSection';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { LinkCell } from './LinkCell';
import { PickerCell } from './PickerCell';

const THEME_OPTIONS = [
  { value: 'system', label: 'Match this phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const REMINDER_OPTIONS = [7, 14, 30, 60, 90].map((dayCount) => ({
  value: dayCount,
  label: `Every ${dayCount} days`,
}));

export function SettingsScreen(): ReactElement {
  const { appVersion, supportEmail } = useServices().buildSettings;
  const settings = useSettingsStore();
  const homeCurrency = useHomeCurrency();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <CellGroup>
        <SubscriptionCell />
        <SyncStatusCell />
        <AppLockCell />
      </CellGroup>
      <ListSection title="Preferences">
        <PickerCell
          label="Theme"
          icon="contrast-outline"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => useSettingsStore.setState({ theme })}
        />
        <PickerCell
          label="Import reminders"
          icon="alarm-outline"
          options={REMINDER_OPTIONS}
          value={settings.reminderDays}
          onChange={(reminderDays) => useSettingsStore.setState({ reminderDays })}
        />
        <LinkCell
          title="Currencies"
          subtitle={`Totals in ${homeCurrency}`}
          icon="globe-outline"
          href="/settings/currencies"
        />
        <LinkCell
          title="Categories"
          subtitle="How your spending is grouped"
          icon="pricetags-outline"
          href="/settings/categories"
        />
        <LinkCell
          title="Merchant rules"
          subtitle="What Longtally has learned"
          icon="storefront-outline"
          href="/settings/merchant-rules"
        />
      </ListSection>
      <ListSection title="Your data">
        <ExportCell />
        <RestoreCell />
        <EraseCell />
      </ListSection>
      <ListSection title="Help">
        {supportEmail ? <ContactSupportCell address={supportEmail} /> : null}
        <LinkCell
          title="Privacy"
          subtitle="What leaves this phone"
          icon="shield-checkmark-outline"
          href="/settings/privacy"
        />
        <LinkCell
          title="About"
          subtitle={`Version ${appVersion}`}
          icon="information-circle-outline"
          href="/settings/about"
        />
      </ListSection>
    </Screen>
  );
}
