import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { APP_DISCLAIMER } from '../../domain/format/disclaimers';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';
import { DataSection } from './DataSection';
import { ProSection } from './ProSection';
import { RemindersRow } from './RemindersRow';

export function SettingsScreen(): ReactElement {
  const { appVersion } = useServices();
  const { openRoute } = useNavigation();

  return (
    <Screen>
      <ProSection />
      <RemindersRow />
      <DataSection />
      <SectionHeader title="Support" />
      <CardList>
        <ListRow
          icon={Mail}
          tone="info"
          title="Contact us"
          onPress={() => openRoute({ name: 'contact' })}
        />
        <ListRow
          icon={Lock}
          tone="appeal"
          title="Privacy policy"
          onPress={() => openRoute({ name: 'legalDocument', documentName: 'privacy' })}
        />
        <ListRow
          icon={ScrollText}
          tone="neutral"
          title="Terms of use"
          onPress={() => openRoute({ name: 'legalDocument', documentName: 'terms' })}
        />
      </CardList>
      <Notice message={APP_DISCLAIMER} />
      <Text variant="caption" color="secondaryText" align="center">{`Version ${appVersion}`}</Text>
    </Screen>
  );
}
