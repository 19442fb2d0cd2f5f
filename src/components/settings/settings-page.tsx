import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { APP_VERSION } from '../../device/app-info';
import { AppText } from '../app-text';
import { ScrollBody } from '../frame/scroll-body';
import { useServices } from '../frame/services-context';
import { TabPage } from '../frame/tab-page';
import { MenuItem } from '../menu-item';
import { PlanSection } from '../premium/plan-section';
import { ReminderSection } from '../reminders/reminder-section';
import { Section } from '../section';
import { TestToolsSection } from './test-tools-section';

export function SettingsPage(): ReactElement {
  const { testStore } = useServices();
  return (
    <TabPage title="Settings">
      <ScrollBody>
        <ReminderSection />
        <PlanSection />
        <Section title="Your data" fill="violetWash">
          <MenuItem
            glyph={Tags}
            title="Manage categories"
            detail="Rename, reorder or delete"
            onPress={() => router.navigate('/categories')}
          />
          <MenuItem
            glyph={ShieldCheck}
            title="Ad consent and tracking"
            detail="Your entries never leave this device"
            onPress={() => router.navigate('/ad-privacy')}
          />
        </Section>
        {testStore && <TestToolsSection testStore={testStore} />}
        <AppText kind="small" colour="quiet" centred>{`Version ${APP_VERSION}`}</AppText>
      </ScrollBody>
    </TabPage>
  );
}
