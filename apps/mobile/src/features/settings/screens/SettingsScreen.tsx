import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';
import { ScreenLayout, TitleBar } from '@polyrow/ui';

import { AboutSection } from '../components/AboutSection';
import { PreferenceSections } from '../components/PreferenceSections';
import { StorageSection } from '../components/StorageSection';

export default function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      isScrollable
      maxContentWidth={sizes.contentMaxWidth}
      contentStyle={styles.content}
      header={<TitleBar title="Settings" onBack={() => navigation.goBack()} />}
    >
      <PreferenceSections />
      <StorageSection />
      <AboutSection />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
