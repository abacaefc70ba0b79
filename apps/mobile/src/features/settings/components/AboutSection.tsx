import { useNavigation } from '@react-navigation/native';

import { AppLogo } from '@/features/library/components/AppLogo';
import { ListItem } from '@polyrow/ui';

import appConfig from '../../../../app.json';
import { SettingsSection } from './SettingsSection';

export function AboutSection() {
  const navigation = useNavigation();
  return (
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
        onPress={() => navigation.navigate('Licenses')}
      />
    </SettingsSection>
  );
}
