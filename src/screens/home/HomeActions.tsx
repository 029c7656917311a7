import { useAtomValue } from 'jotai/react';
import { atom } from 'jotai/vanilla';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useNavigation } from '../../navigation/useNavigation';
import { claimsAtom } from '../../state/records/recordAtoms';

const hasClaimsAtom = atom((get) => get(claimsAtom).length > 0);

export function HomeActions(): ReactElement {
  const navigation = useNavigation();
  const hasClaims = useAtomValue(hasClaimsAtom);
  return (
    <View style={styles.row}>
      {hasClaims && (
        <IconButton
          icon={Search}
          label="Find a claim"
          onPress={() => navigation.openRoute({ name: 'search' })}
        />
      )}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.openRoute({ name: 'settings' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
