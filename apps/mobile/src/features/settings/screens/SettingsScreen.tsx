import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';
import { ScreenLayout, TitleBar, useLayoutClass } from '@polyrow/ui';

import { AboutSection } from '../components/AboutSection';
import { PreferenceSections } from '../components/PreferenceSections';
import { StorageSection } from '../components/StorageSection';

export default function SettingsScreen() {
  const navigation = useNavigation();
  const hasTwoColumns = useLayoutClass() !== 'compact';
  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  return (
    <ScreenLayout
      isScrollable
      maxContentWidth={2 * sizes.contentMaxWidth}
      contentStyle={[styles.content, hasTwoColumns && styles.row]}
      header={<TitleBar title="Settings" onBack={() => navigation.goBack()} />}
    >
      <View style={columnStyle}>
        <PreferenceSections />
      </View>
      <View style={columnStyle}>
        <StorageSection />
        <AboutSection />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row' },
  column: { gap: spacing.lg },
  halfWidth: { flex: 1 },
});
