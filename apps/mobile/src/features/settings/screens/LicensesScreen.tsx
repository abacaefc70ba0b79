import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@polyrow/theme';
import { AppText, ListCard, ListItem, ModalSheet, ScreenLayout, TitleBar } from '@polyrow/ui';

import licenses from '../../../../assets/licenses.json';

export default function LicensesScreen() {
  const navigation = useNavigation();
  const [openName, setOpenName] = useState<string | null>(null);
  const openLicense = licenses.find(({ name }) => name === openName);
  return (
    <ScreenLayout
      isScrollable
      maxContentWidth={sizes.contentMaxWidth}
      contentStyle={styles.content}
      header={<TitleBar title="Open-source software" onBack={() => navigation.goBack()} />}
    >
      <AppText variant="detail" tone="muted">
        Polyrow is built with these libraries and fonts. Tap one to read its licence.
      </AppText>
      <ListCard>
        {licenses.map(({ name, licenseId }) => (
          <ListItem
            key={name}
            title={name}
            subtitle={licenseId}
            hasChevron
            onPress={() => setOpenName(name)}
          />
        ))}
      </ListCard>
      {openLicense && (
        <ModalSheet isOpen title={openLicense.name} onClose={() => setOpenName(null)}>
          <AppText selectable variant="detail" tone="muted">
            {openLicense.text}
          </AppText>
        </ModalSheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
