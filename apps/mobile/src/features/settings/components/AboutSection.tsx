import { useState } from 'react';

import { AppLogo } from '@/features/library/components/AppLogo';
import { ListCard, ListItem, ModalSheet } from '@polyrow/ui';

import appConfig from '../../../../app.json';
import { SettingsSection } from './SettingsSection';

const ACKNOWLEDGEMENTS = [
  { title: 'React, React Native and Expo', valueText: 'MIT' },
  { title: 'Redux Toolkit, Immer and Zod', valueText: 'MIT' },
  { title: 'React Navigation, Reanimated and Gesture Handler', valueText: 'MIT' },
  { title: 'Nitro Modules, fflate and date-fns', valueText: 'MIT' },
  { title: 'Oboe and crc-32', valueText: 'Apache 2.0' },
  { title: 'Ionicons', valueText: 'MIT' },
  { title: 'Roboto and Geist Mono', valueText: 'SIL OFL 1.1' },
];

export function AboutSection() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsSection title="About">
        <ListItem
          leading={<AppLogo size={40} />}
          title="Polyrow"
          subtitle={`Version ${appConfig.expo.version}`}
        />
        <ListItem
          icon="lock-closed-outline"
          title="Private by design"
          subtitle="No account, ads or analytics. Polyrow goes online only when you browse the web for sounds."
        />
        <ListItem
          icon="code-slash-outline"
          title="Open-source software"
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsSection>
      <ModalSheet
        isOpen={isSheetOpen}
        title="Open-source software"
        onClose={() => setIsSheetOpen(false)}
      >
        <ListCard>
          {ACKNOWLEDGEMENTS.map((item) => (
            <ListItem key={item.title} {...item} />
          ))}
        </ListCard>
      </ModalSheet>
    </>
  );
}
