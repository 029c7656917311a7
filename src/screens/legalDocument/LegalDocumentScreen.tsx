import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { RouteParameters } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export function LegalDocumentScreen({
  documentName,
}: RouteParameters['legalDocument']): ReactElement {
  const { summary, sections } = documentName === 'privacy' ? PRIVACY_POLICY : TERMS_OF_USE;
  return (
    <Screen>
      <Card>
        <Text variant="bodyMedium">{summary}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text variant="section" role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="secondaryText" selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
